import Settings from 'lucide-react-native/icons/settings';
import { useChildren } from '../../hooks/family/useChildren';
import { useNow } from '../../hooks/useNow';
import { FamilyScreen } from '../../screens/family/FamilyScreen';
import { useAppNavigation } from '../useAppNavigation';

export function FamilyRoute() {
  const { navigate } = useAppNavigation();
  return (
    <FamilyScreen
      family={useChildren()}
      now={useNow()}
      menu={[{ icon: Settings, title: 'Settings', onPress: () => navigate('Settings') }]}
      onAddChild={() => navigate('AddChild')}
      onOpenChild={({ id }) => navigate('EditChild', { childId: id })}
    />
  );
}
