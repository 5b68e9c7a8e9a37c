import { inUrduOrder } from '../../src/i18n/mixed-script';

test.each([
  ['Night · 7 گھنٹے', '<Night · <7 گھنٹے'],
  ['7 دن Night، 7 دن Morning', '<7 دن Night، <7 دن Morning'],
  ['Asma Bibi · E100', 'Asma Bibi · E100'],
  ['4 دن · چھٹی', '4 دن · چھٹی'],
])('only a line in both scripts gets direction marks: %s', (text, marked) => {
  expect(inUrduOrder(text).replaceAll('\u200F', '<')).toBe(marked);
});
