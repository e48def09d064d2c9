import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Refusal } from '../../data/refusal';
import { renderScreen } from '../../test/support/renderScreen';
import { useFeedback } from '../feedbackContext';

function FailureThenNotice() {
  const { showFailure, showNotice } = useFeedback();
  useEffect(() => {
    showFailure(new Refusal('slot-full', 'That time is full.'));
    showNotice({ title: 'New invoice', body: '$60.00' });
  }, [showFailure, showNotice]);
  return null;
}

test('an incoming notice does not replace an error', () => {
  renderScreen(<FailureThenNotice />);
  expect(screen.getByText('That time is full.')).toBeOnTheScreen();
  expect(screen.getByText('New invoice')).toBeOnTheScreen();
});
