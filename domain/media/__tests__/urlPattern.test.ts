import { buildUrlPattern, isHttpsPrefix, matchesUrlPattern } from '../urlPattern';

const prefix = 'https://media.example.com/pinnie/';
const pattern = buildUrlPattern([prefix, 'https://old.example.com/']);

test.each([
  `${prefix}users/pat/photo.jpg`,
  `${prefix}users%2Fpat%2Fphoto.jpg?alt=media&token=abc`,
  'https://old.example.com/photo.jpg',
])('%s is in the media store', (url) => expect(matchesUrlPattern(url, pattern)).toBe(true));

test.each([
  'file:///users/pat/photo.jpg',
  'https://media-example.com/pinnie/photo.jpg',
  'https://media.example.com/other/photo.jpg',
  'https://old.example.com@other.test/photo.jpg',
  `https://other.test/?${prefix}photo.jpg`,
  `${prefix}../other/photo.jpg`,
  `${prefix}%2e%2e/other/photo.jpg`,
  `${prefix}\t../other/photo.jpg`,
  `${prefix}users\\..\\..\\other/photo.jpg`,
])('%j is outside the media store', (url) => expect(matchesUrlPattern(url, pattern)).toBe(false));

test.each([
  [prefix, true],
  ['https://media.example.com/', true],
  ['https://media.example.com', false],
  ['https://media.example.com/pinnie', false],
  ['http://media.example.com/', false],
])('isHttpsPrefix(%s) is %s', (value, expected) => expect(isHttpsPrefix(value)).toBe(expected));
