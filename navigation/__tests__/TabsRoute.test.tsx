import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import Flag from 'lucide-react-native/icons/flag';
import { Text } from 'react-native';
import { renderScreen } from '../../test/support/renderScreen';
import { getTabs } from '../tabs';
import { TabsRoute } from '../TabsRoute';

jest.mock('../../hooks/account/useAccount', () => ({
  useAccount: () => ({ user: { role: 'admin' } }),
}));
jest.mock('../../hooks/media/useUploadSession', () => ({ useUploadSession: jest.fn() }));
jest.mock('../messages/useMessagingWhileSignedIn', () => ({
  useMessagingWhileSignedIn: () => ({ unreadCount: 0 }),
}));
jest.mock('../RouteFrame', () => ({ RouteFrame: ({ children }) => children }));
jest.mock('../tabs', () => ({ getTabs: jest.fn() }));

const ReportQueue = () => <Text>Report queue</Text>;

test('on a phone, the admin’s tab bar is below the screen', async () => {
  getTabs.mockReturnValue([{ name: 'Reports', icon: Flag, component: ReportQueue }]);
  renderScreen(
    <NavigationContainer>
      <TabsRoute />
    </NavigationContainer>,
  );
  const texts = await screen.findAllByText(/^Report/);
  expect(texts.map(({ props }) => props.children)).toEqual(['Report queue', 'Reports']);
});
