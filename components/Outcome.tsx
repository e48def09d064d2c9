import { space } from '../theme';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './layout';
import { Text } from './Text';

interface OutcomeProps {
  icon: Glyph;
  title: string;
  message: string;
  /** For an outcome that is not good news. */
  muted?: boolean;
}

/** The large tile and headline that end a flow or state where things stand. */
export function Outcome({ icon, title, message, muted }: OutcomeProps) {
  return (
    <Stack style={{ alignItems: 'center', paddingVertical: space.lg }}>
      <IconTile icon={icon} size={112} accent={!muted} />
      <Text variant="title" role="heading" aria-level={2} centered style={{ marginTop: space.sm }}>
        {title}
      </Text>
      <Text color="secondary" centered>
        {message}
      </Text>
    </Stack>
  );
}
