import { formatByline } from '../byline';

test.each([
  ['Dana Whitfield', 'Dana W.'],
  ['  María de los ángeles ', 'María Á.'],
  ['Cher', 'Cher'],
])('formatByline turns %j into %j', (fullName, expected) => {
  expect(formatByline(fullName)).toBe(expected);
});
