import { Badge, type BadgeProps } from './Badge';
import type { Glyph } from './Icon';
import { Stack } from './layout';
import { ListRow } from './ListRow';
import { Section } from './Section';
import type { PressHandler } from './Tappable';

export interface MenuItem {
  icon: Glyph;
  title: string;
  detail?: string;
  badge?: BadgeProps;
  danger?: boolean;
  onPress: PressHandler;
}

/** Ruled rows that each lead somewhere. */
export function Menu({ title, items }: { title: string; items: MenuItem[] }) {
  return (
    <Section title={title}>
      <Stack gap="none">
        {items.map(({ badge, ...item }) => (
          <ListRow
            key={item.title}
            {...item}
            frame="ruled"
            trailing={badge && <Badge {...badge} />}
          />
        ))}
      </Stack>
    </Section>
  );
}
