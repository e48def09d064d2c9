import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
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
    childIds={['robin', 'sky']}
    familyChildren={buildLoaded([
      { id: 'robin', firstName: 'Robin', birthYear: 2018 },
      { id: 'sky', firstName: 'Sky', birthYear: 2020 },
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
