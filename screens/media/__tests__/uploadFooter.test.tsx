import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import { DeliveryScreen } from '../DeliveryScreen';
import { PortfolioScreen } from '../PortfolioScreen';

jest.mock('expo-video', () => ({}));

const ownerProps = {
  isOwner: true,
  actions: {},
  items: { data: [], loading: false, error: null, retry: jest.fn() },
};
const gig = {
  proName: 'Jo Park',
  childNames: { robin: 'Robin' },
  start: new Date('2027-03-01T16:00Z'),
  timeZone: 'America/Chicago',
};

describe.each([
  ['PortfolioScreen', PortfolioScreen, /up to 30 MB each/],
  ['DeliveryScreen', DeliveryScreen, /up to 10 GB each/],
])('%s', (_, AlbumScreen, expectedLimitText) => {
  test('says that uploads are unavailable without a MediaStore', () => {
    renderScreen(<AlbumScreen {...ownerProps} gig={gig} uploader={undefined} />);
    expect(screen.getByText('Uploading photos and videos is not available yet.')).toBeOnTheScreen();
    expect(screen.queryByText('Add photos or videos')).toBeNull();
  });

  test('states the size limit with a MediaStore', () => {
    renderScreen(<AlbumScreen {...ownerProps} gig={gig} uploader={{ uploads: [] }} />);
    expect(screen.getByText(expectedLimitText)).toBeOnTheScreen();
  });
});
