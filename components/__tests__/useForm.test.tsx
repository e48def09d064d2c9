import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { offlineRefusal } from '../../data/refusal';
import { FeedbackContext } from '../feedbackContext';
import { useForm } from '../form/useForm';

const schema = z.object({ photoUrl: z.string() });

function renderForm(onSubmit) {
  const feedback = { showFailure: jest.fn(), reportIfUnexpected: jest.fn() };
  const wrapper = ({ children }) => <FeedbackContext value={feedback}>{children}</FeedbackContext>;
  const { result, unmount } = renderHook(() => useForm(schema, { photoUrl: 'old.jpg' }, onSubmit), {
    wrapper,
  });
  return { form: result.current, unmount, feedback };
}

test('submit waits for a pending upload', async () => {
  const onSubmit = jest.fn();
  const { form } = renderForm(onSubmit);
  async function uploadPhoto() {
    await new Promise((resolve) => setTimeout(resolve, 20));
    form.setValue('photoUrl', 'new.jpg');
  }

  await act(() => Promise.all([form.trackUpload(uploadPhoto()), form.submit()]));

  expect(onSubmit.mock.calls).toEqual([[{ photoUrl: 'new.jpg' }]]);
});

test('submit saves nothing if the pending upload fails', async () => {
  const onSubmit = jest.fn();
  const { form } = renderForm(onSubmit);

  await act(() =>
    Promise.allSettled([form.trackUpload(Promise.reject(offlineRefusal())), form.submit()]),
  );

  expect(onSubmit).not.toHaveBeenCalled();
});

test('submit saves nothing if the form unmounts during the upload', async () => {
  const onSubmit = jest.fn();
  const { form, unmount } = renderForm(onSubmit);
  let finishUpload;
  act(() => void form.trackUpload(new Promise((resolve) => (finishUpload = resolve))));
  const submission = form.submit();
  unmount();

  finishUpload();
  await submission;

  expect(onSubmit).not.toHaveBeenCalled();
});

test('a save that fails after the form has unmounted shows the failure', async () => {
  const refusal = offlineRefusal();
  let rejectSave;
  const { form, unmount, feedback } = renderForm(
    () => new Promise((_, reject) => (rejectSave = reject)),
  );
  await act(async () => void form.submit());
  unmount();

  await act(async () => rejectSave(refusal));

  expect(feedback.showFailure).toHaveBeenCalledWith(refusal);
});
