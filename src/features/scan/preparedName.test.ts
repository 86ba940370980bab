import { addPreparedSuffix } from './preparedName';

it('truncates a long name to keep the suffix', () => {
  expect(addPreparedSuffix('a'.repeat(80))).toBe(`${'a'.repeat(68)}… (prepared)`);
});

it('does not repeat the suffix', () => {
  expect(addPreparedSuffix('Soup (prepared)')).toBe('Soup (prepared)');
});
