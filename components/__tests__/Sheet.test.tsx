import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Modal, Platform } from 'react-native';
import { renderScreen } from '../../test/support/renderScreen';
import { FullScreenModal } from '../FullScreenModal';
import { RenameGroupSheet } from '../messages/RenameGroupSheet';

const discardTitle = 'Discard your changes?';
const listeners = new Set();
const onCloseSheet = jest.fn();
const onCloseModal = jest.fn();

const sheet = <RenameGroupSheet title="Carpool" onSave={jest.fn()} onClose={onCloseSheet} />;

const buildModal = (children) => (
  <FullScreenModal label="Photo" onClose={onCloseModal}>
    {children}
  </FullScreenModal>
);

const editName = () =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Group name'), 'Snacks'));
const pressButton = (name) => act(async () => fireEvent.press(screen.getByLabelText(name)));
const pressHardwareBack = () => act(async () => [...listeners].at(-1)());
const pressBackInModal = () =>
  act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

describe.each([
  ['the Close button', sheet, () => pressButton('Close')],
  ['Android Back', sheet, pressHardwareBack],
  ['Android Back in a modal', buildModal(sheet), pressBackInModal],
])('%s', (_, element, requestClose) => {
  beforeEach(() => {
    renderScreen(element);
  });

  test('closes an unchanged form without a question', async () => {
    await requestClose();
    expect(onCloseSheet).toHaveBeenCalledTimes(1);
  });

  test('asks before closing a changed form', async () => {
    await editName();
    await requestClose();
    expect(screen.getByText(discardTitle)).toBeOnTheScreen();
    expect(onCloseSheet).not.toHaveBeenCalled();
    expect(onCloseModal).not.toHaveBeenCalled();
  });

  test('closes a changed form after Discard', async () => {
    await editName();
    await requestClose();
    await pressButton('Discard');
    expect(onCloseSheet).toHaveBeenCalledTimes(1);
  });
});

test('a second Android Back dismisses only the question', async () => {
  renderScreen(sheet);
  await editName();
  await pressHardwareBack();
  await pressHardwareBack();
  expect(screen.queryByText(discardTitle)).toBeNull();
  expect(onCloseSheet).not.toHaveBeenCalled();
});

test('Android Back closes a modal once its sheet is unmounted', async () => {
  renderScreen(buildModal(sheet));
  screen.rerender(buildModal(null));
  await pressBackInModal();
  expect(onCloseModal).toHaveBeenCalledTimes(1);
});
