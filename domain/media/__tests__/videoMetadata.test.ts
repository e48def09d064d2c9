import { eraseVideoMetadata } from '../videoMetadata';

const coordinates = Buffer.from('+30.5052-097.8203/');

function buildBox(type, ...contents) {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type, 'latin1'), ...contents]);
  box.writeUInt32BE(box.length);
  return box;
}

const locationBox = buildBox('udta', coordinates);
const paddingBox = buildBox('free', Buffer.alloc(coordinates.length));

function getErasedCopy(...boxes) {
  const bytes = Buffer.concat(boxes);
  eraseVideoMetadata(bytes);
  return bytes;
}

test.each(['udta', 'meta', 'uuid'])('replaces a movie’s %s box with padding', (type) => {
  const movie = buildBox('moov', buildBox(type, coordinates));
  expect(getErasedCopy(movie)).toEqual(buildBox('moov', paddingBox));
});

test('erases a track’s metadata and keeps its header', () => {
  const header = buildBox('tkhd', Buffer.from('rotation matrix'));
  const movie = buildBox('moov', buildBox('trak', header, locationBox));
  expect(getErasedCopy(movie)).toEqual(buildBox('moov', buildBox('trak', header, paddingBox)));
});

test('keeps sample data that resembles a metadata box', () => {
  const samples = buildBox('mdat', locationBox);
  expect(getErasedCopy(samples)).toEqual(samples);
});

test('continues after a box with a 64-bit size', () => {
  const samples = buildBox('mdat', Buffer.alloc(12));
  samples.writeUInt32BE(1);
  samples.writeBigUInt64BE(BigInt(samples.length), 8);
  expect(getErasedCopy(samples, locationBox)).toEqual(Buffer.concat([samples, paddingBox]));
});

test('reads a box of size 0 to the end of the file', () => {
  const movie = buildBox('moov', locationBox);
  movie.writeUInt32BE(0);
  expect(getErasedCopy(movie).includes(coordinates)).toBe(false);
});

test('leaves a WebM file unchanged', () => {
  const webm = Buffer.from('1a45dfa39f4286810142f7810142f2810442f381084282847765626d', 'hex');
  expect(getErasedCopy(webm)).toEqual(webm);
});
