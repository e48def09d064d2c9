import { renderHook } from '@testing-library/react-native';
import { usePhotoMerge } from '../usePhotoMerge';

test.each([
  ['initial.jpg', 'other-device.jpg'],
  ['picked.jpg', 'picked.jpg'],
  [null, null],
])('after another device replaced initial.jpg, a form with %s saves %s', (formUrl, expected) => {
  const { result, rerender } = renderHook(usePhotoMerge, { initialProps: 'initial.jpg' });
  rerender('other-device.jpg');
  expect(result.current(formUrl)).toBe(expected);
});
