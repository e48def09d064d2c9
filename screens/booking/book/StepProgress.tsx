import { Row, Stack } from '../../../components';
import { range } from '../../../domain/lists';
import { radius, useTheme } from '../../../theme';

/** Hidden from screen readers; the header states the step number. */
export function StepProgress({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap="xs">
      {range(stepCount).map((index) => (
        <Stack
          key={index}
          grow
          style={{
            height: 4,
            borderRadius: radius.pill,
            backgroundColor: index <= stepIndex ? colors.accent : colors.line,
          }}
        />
      ))}
    </Row>
  );
}
