import { ListRow, Sheet, Stack, Text } from '..';
import type { MenuItem } from '../Menu';

interface ActionSheetProps {
  title: string;
  description: string;
  actions: MenuItem[];
  onClose: () => void;
}

/** A sheet of actions on a message or a member. It closes before the chosen action runs. */
export function ActionSheet({ title, description, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondary" numberOfLines={3}>
        {description}
      </Text>
      <Stack gap="none">
        {actions.map((action, index) => (
          <ListRow
            key={index}
            {...action}
            frame="ruled"
            onPress={() => {
              onClose();
              return action.onPress();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
