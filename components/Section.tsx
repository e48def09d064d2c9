import type { ReactNode } from 'react';
import { space } from '../theme';
import { Button, type Action } from './Button';
import { Row, Stack } from './layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  link?: Action;
  children?: ReactNode;
}

export function Section({ title, link, children }: SectionProps) {
  return (
    <Stack gap="sm" style={{ marginTop: space.xs }}>
      <Row style={link && { marginVertical: -space.sm, marginRight: -space.md }}>
        <Text
          variant="overline"
          color="secondary"
          role="heading"
          aria-level={2}
          style={{ flex: 1 }}
        >
          {title}
        </Text>
        {link && <Button {...link} look="link" small />}
      </Row>
      {children}
    </Stack>
  );
}
