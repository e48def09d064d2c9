import { listLinks } from '../links';

test.each([
  ['Order at https://shop.example.com/kit?size=8.', ['https://shop.example.com/kit?size=8']],
  ['(see Https://example.com/map)', ['https://example.com/map']],
  ['https://example.com/a and https://example.com/a', ['https://example.com/a']],
  ['pinnie://settings, file:///photo.jpg or https://[', []],
])('the links in %j are %j', (body, expected) => {
  expect(listLinks(body).map(({ href }) => href)).toEqual(expected);
});
