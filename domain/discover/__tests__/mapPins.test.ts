import { buildMapPins } from '../mapPins';

const cedarPark = { zip: '78613', town: 'Cedar Park, TX', lat: 30.5052, lng: -97.8203 };
const leander = { zip: '78641', town: 'Leander, TX', lat: 30.5835, lng: -97.8575 };

test('listings that share a ZIP share a pin', () => {
  const pins = buildMapPins([
    { ...cedarPark, id: 'a', title: 'Camp' },
    { ...leander, id: 'b', title: 'League' },
    { ...cedarPark, id: 'c', title: 'Gym' },
  ]);

  expect(pins).toMatchObject([
    { label: '2 listings in Cedar Park, TX 78613', listingIds: ['a', 'c'] },
    { label: 'League', listingIds: ['b'] },
  ]);
});

test('two ZIPs with the same centroid share a pin', () => {
  const pins = buildMapPins([
    { ...cedarPark, id: 'a' },
    { ...cedarPark, id: 'b', zip: '78630' },
  ]);

  expect(pins.map((pin) => pin.listingIds)).toEqual([['a', 'b']]);
});
