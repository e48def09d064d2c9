import { call } from '../../api/call';
import { AwaitRecord } from '../../components';
import { useChild } from '../../hooks/family/useChild';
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
  return (
    <AwaitRecord title="Edit child" state={useChild(childId)}>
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
