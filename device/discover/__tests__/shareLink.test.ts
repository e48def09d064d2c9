import { Share } from 'react-native';
import { shareLink } from '../shareLink';

test('puts the URL in the message, which both platforms share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await shareLink('Camp on Pinnie', 'pinnie://listing/camp');

  expect(share).toHaveBeenCalledWith({
    title: 'Camp on Pinnie',
    message: 'Camp on Pinnie\npinnie://listing/camp',
  });
});
