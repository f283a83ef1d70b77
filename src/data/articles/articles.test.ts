import { ARTICLES_BY_ID, PELVIC_FLOOR_ARTICLES, WOMENS_HEALTH_ARTICLES } from './index';

const ARTICLES = [...WOMENS_HEALTH_ARTICLES, ...PELVIC_FLOOR_ARTICLES];

test('there are at least twelve articles', () => {
  expect(ARTICLES.length).toBeGreaterThanOrEqual(12);
});

test('article ids are unique', () => {
  expect(Object.keys(ARTICLES_BY_ID)).toHaveLength(ARTICLES.length);
});

describe.each(ARTICLES)('article $id', article => {
  test('fills every section and names a source', () => {
    const { explanation, tips, teamQuestions, warningSigns, sources } = article;
    expect([explanation, tips, teamQuestions, warningSigns.soon, sources]).not.toContainEqual([]);
  });

  test('states no dose', () => {
    expect(JSON.stringify(article)).not.toMatch(/\d\s*(mg|mcg|micrograms?|iu|ml)\b/i);
  });
});
