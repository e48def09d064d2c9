import { call } from '../../api/call';
import { AwaitRecord } from '../../components';
import { mapLoadable } from '../../data/loadable';
import { useChildren } from '../../hooks/family/useChildren';
import { useDraftId } from '../../hooks/useDraftId';
import { useNow } from '../../hooks/useNow';
import { ChildFormScreen } from '../../screens/family/ChildFormScreen';
import type { RouteProps } from '../types';

export function AddChildRoute({ navigation }: RouteProps<'AddChild'>) {
  const childId = useDraftId();
  return (
    <ChildFormScreen
      now={useNow()}
      onSave={async (fields) => {
        await call('addChild', { childId, ...fields });
        navigation.goBack();
      }}
    />
  );
}

export function EditChildRoute({ navigation, route }: RouteProps<'EditChild'>) {
  const { childId } = route.params;
  const now = useNow();
  const state = mapLoadable(useChildren(), (all) => all.find(({ id }) => id === childId) ?? null);
  return (
    <AwaitRecord title="Edit child" state={state}>
      {(child) => (
        <ChildFormScreen
          child={child}
          now={now}
          onSave={async (fields) => {
            await call('updateChild', { childId, ...fields });
            navigation.goBack();
          }}
        />
      )}
    </AwaitRecord>
  );
}
