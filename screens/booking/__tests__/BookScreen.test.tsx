import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Refusal } from '../../../data/refusal';
import { renderScreen } from '../../../test/support/renderScreen';
import { BookScreen } from '../book/BookScreen';

const openSlot = {
  day: '2027-02-01',
  start: new Date('2027-02-01T23:00Z'),
  end: new Date('2027-02-02T00:00Z'),
  capacity: 4,
  seatsLeft: 4,
  state: 'open',
  priceCents: 3000,
  place: 'Milburn Park',
};

const buildLoaded = (data) => ({ data, loading: false, error: null, retry: jest.fn() });

const buildScreen = (selectedSlot, onSubmit = jest.fn()) => (
  <BookScreen
    proName="Jo Park"
    now={new Date('2027-01-20T12:00Z')}
    ageGroups={['U9', 'U10']}
    childIds={['robin', 'sky']}
    familyChildren={buildLoaded([
      { id: 'robin', firstName: 'Robin', birthYear: 2018, guardianIds: ['pat', 'sam'] },
      { id: 'sky', firstName: 'Sky', birthYear: 2020, guardianIds: ['pat'] },
    ])}
    picker={{
      timeZone: 'America/Chicago',
      firstDay: '2027-01-20',
      slots: buildLoaded([openSlot]),
      selectedSlot,
      getClash: () => null,
    }}
    weekCount={1}
    preview={buildLoaded(selectedSlot && { openSlots: [selectedSlot], unavailableWeeks: [] })}
    onSubmit={onSubmit}
  />
);

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

jest.useFakeTimers();

async function openReviewStep(onSubmit) {
  renderScreen(buildScreen(openSlot, onSubmit));
  await pressButton('Continue');
  await pressButton('Continue');
}

test('submits the total for all selected children', async () => {
  const onSubmit = jest.fn();
  await openReviewStep(onSubmit);
  act(() => jest.advanceTimersByTime(1000));
  await pressButton('Send request');
  expect(onSubmit).toHaveBeenCalledWith({ slots: [openSlot], note: '', quotedCents: 6000 });
});

test('a double tap on Continue does not send the request', async () => {
  const onSubmit = jest.fn();
  await openReviewStep(onSubmit);
  await pressButton('Send request');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('keeps the note after going back a step', async () => {
  await openReviewStep();
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Left-footed.');
  await pressButton('Back');
  await pressButton('Continue');
  expect(screen.getByDisplayValue('Left-footed.')).toBeOnTheScreen();
});

test('blocks the request when the slot is taken during review', async () => {
  await openReviewStep();
  screen.rerender(buildScreen(undefined));
  expect(screen.getByText('That time is no longer available.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('a refusal is cleared by going back a step', async () => {
  await openReviewStep(() => Promise.reject(new Refusal('slot-full', 'That slot is full.')));
  act(() => jest.advanceTimersByTime(1000));
  await pressButton('Send request');
  expect(screen.getByText('That slot is full.')).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Continue');

  expect(screen.queryByText('That slot is full.')).toBeNull();
});

test('warns only about the child who is outside the trainer’s age groups', () => {
  renderScreen(buildScreen(openSlot));
  expect(screen.getByText(/This trainer works with U9–U10/)).toHaveTextContent(/^Age 7/);
});

test('warns that a guardian of only one child will not see the booking', () => {
  renderScreen(buildScreen(openSlot));
  expect(screen.getByText(/Not every guardian of Robin will see/)).toBeOnTheScreen();
});
