import fc from 'fast-check';
import { getUnusedFileName, sanitizeFileName } from '../fileNames';
import { anonymizeFileName } from '../paths';

test.each([
  ['IMG_0042.JPG', 'IMG_0042.JPG'],
  ['Lucía at the final.jpg', 'Lucía-at-the-final.jpg'],
  ['../U10/roster.csv', 'U10-roster.csv'],
  ['???.png', 'file.png'],
])('sanitizeFileName turns %j into %j', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

test('sanitizeFileName returns one visible path segment of at most 255 bytes', () => {
  const names = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
  const property = fc.property(fc.oneof(names, fc.string()), (name) => {
    const sanitizedName = sanitizeFileName(name);
    expect(sanitizedName).toMatch(/^[^./\\][^/\\]*$/);
    expect(new TextEncoder().encode(sanitizedName).length).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 5 });
});

test('getUnusedFileName skips used names regardless of case', () => {
  expect(getUnusedFileName('Goal.jpg', ['goal.JPG', 'GOAL-2.jpg'])).toBe('Goal-3.jpg');
});

test('anonymizeFileName keeps only the extension', () => {
  expect(anonymizeFileName('Maya scores.MOV')).toBe('file.mov');
});
