import type { Article } from '../../types/article.type';
import { CYCLE_ARTICLES } from './cycle';
import { PELVIC_MUSCLE_ARTICLES } from './pelvicMuscles';
import { PERIANAL_ARTICLES } from './perianal';
import { PREGNANCY_ARTICLES } from './pregnancy';
import { WELLBEING_ARTICLES } from './wellbeing';

export const WOMENS_HEALTH_ARTICLES = [
  ...CYCLE_ARTICLES,
  ...PREGNANCY_ARTICLES,
  ...WELLBEING_ARTICLES,
];
export const PELVIC_FLOOR_ARTICLES = [...PELVIC_MUSCLE_ARTICLES, ...PERIANAL_ARTICLES];

export const ARTICLES_BY_ID: Record<string, Article> = Object.fromEntries(
  [...WOMENS_HEALTH_ARTICLES, ...PELVIC_FLOOR_ARTICLES].map(article => [article.id, article]),
);
