import { getPhraseFontSize } from './phraseCard.helper';

const LINE_WIDTH = 288;
const MAX_FONT_SIZE = getPhraseFontSize('Help', LINE_WIDTH);

test.each(['慢性の腸の病気です。人にはうつりません。', '我有慢性肠道疾病，不会传染。'])(
  'the sentence %s is not sized as one long word',
  text => {
    expect(getPhraseFontSize(text, LINE_WIDTH)).toBe(MAX_FONT_SIZE);
  },
);

test('a long word reduces the font size', () => {
  expect(getPhraseFontSize('Darmkrankheit', LINE_WIDTH)).toBeLessThan(MAX_FONT_SIZE);
});
