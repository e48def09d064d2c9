import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../data/refusal';
import { renderScreen } from '../../../test/support/renderScreen';
import { ProfileSetupScreen } from '../ProfileSetupScreen';

function submitAsTrainer(typed, onSubmit) {
  renderScreen(
    <ProfileSetupScreen accountRole="trainer" cardsAvailable={false} onSubmit={onSubmit} />,
  );
  const values = {
    'Your name': ' Jo Park ',
    'ZIP code': '02134-1001',
    'Rate per session': '$45',
    ...typed,
  };
  for (const [label, value] of Object.entries(values))
    fireEvent.changeText(screen.getByLabelText(label), value);
  fireEvent.press(screen.getByText('Soccer'));
  fireEvent.press(screen.getByText('Save profile'));
}

test('a pro needs a way to be paid, and is offered no card or photo without a vendor', async () => {
  const onSubmit = jest.fn();
  submitAsTrainer({}, onSubmit);
  expect(await screen.findByText('Add at least one way for families to pay you.')).toBeVisible();
  expect(onSubmit).not.toHaveBeenCalled();
  expect(screen.queryByText(/Accept cards|Add a photo/)).toBeNull();
});

test('what was typed loosely is sent clean', async () => {
  const onSubmit = jest.fn();
  submitAsTrainer({ 'Venmo username': '@jo-park' }, onSubmit);
  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
  expect(onSubmit.mock.calls[0][0]).toMatchObject({
    name: 'Jo Park',
    zip: '02134',
    pro: { ratesCents: 4500, paymentMethods: { venmo: 'jo-park' } },
  });
});

test('a refusal is shown and what was typed stays', async () => {
  submitAsTrainer({ 'Venmo username': '@jo-park' }, () =>
    Promise.reject(new Refusal('unknown-zip', 'No such ZIP.', 'zip')),
  );
  expect(await screen.findByText('No such ZIP.')).toBeVisible();
  expect(screen.getByLabelText('Venmo username')).toHaveDisplayValue('@jo-park');
});
