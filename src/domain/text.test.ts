import { normalizeText, truncateText } from './text';

it.each([
  [' Crème  BRÛLÉE ', 'creme brulee'],
  ['Shepherd’s pie', "shepherd's pie"],
  ['Smørrebrød', 'smorrebrod'],
  ['Œufs, Weißbrot', 'oeufs, weissbrot'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it('does not split a surrogate pair when truncating', () => {
  expect(truncateText('ab🍎cd', 4)).toBe('ab…');
});
