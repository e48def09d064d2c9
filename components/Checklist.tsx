import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { space } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { PressHandler } from './Tappable';

export interface ChecklistStep {
  title: string;
  detail?: string;
  done: boolean;
  onPress?: PressHandler;
}

export function Checklist({ steps }: { steps: ChecklistStep[] }) {
  return (
    <Card fill="tint" style={{ gap: space.xs }}>
      {steps.map(({ done, ...step }) => (
        <ListRow
          key={step.title}
          {...step}
          frame="bare"
          leading={
            <View role="img" aria-label={done ? 'Done' : 'To do'}>
              {done ? (
                <Icon glyph={CircleCheck} size={24} color="onAccent" fill="accent" />
              ) : (
                <Icon glyph={Circle} size={24} color="lineStrong" />
              )}
            </View>
          }
        />
      ))}
    </Card>
  );
}
