import { screen, userEvent } from '@testing-library/react-native';
import { range } from '../../../domain/lists';
import { renderScreen } from '../../../test/support/renderScreen';
import { UploadList } from '../UploadList';

const failedUploads = range(300).map((index) => ({
  id: `upload-${index}`,
  file: { name: `${index}.jpg` },
  status: 'failed',
  failure: { message: 'This file can’t be read.', retryable: false },
}));

test('failures beyond the first five are counted, not listed', () => {
  renderScreen(<UploadList uploads={failedUploads} />);
  expect(screen.getByText('295 more files failed')).toBeTruthy();
});

test('Dismiss all discards the unlisted failures too', async () => {
  const discardUpload = jest.fn();
  renderScreen(<UploadList uploads={failedUploads} discardUpload={discardUpload} />);
  await userEvent.press(screen.getByRole('button', { name: 'Dismiss all' }));
  expect(discardUpload).toHaveBeenCalledTimes(300);
});
