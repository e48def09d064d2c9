import { permissionLabels, type ChildPermissions } from '../../data/family/records';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { optionsOf } from '../choices';
import { Row, Stack } from '../layout';
import { Section } from '../Section';
import { Text } from '../Text';

/** A read-only list of `permissions`, for the child's own Settings. */
export function PermissionSummary({ permissions }: { permissions: ChildPermissions }) {
  return (
    <Section title="What you can do">
      <Card>
        {optionsOf(permissionLabels).map(({ value, label }) => (
          <Row key={value}>
            <Stack grow>
              <Text>{label}</Text>
            </Stack>
            {permissions[value] ? (
              <Badge label="On" tone="live" />
            ) : (
              <Badge label="Off" tone="finished" />
            )}
          </Row>
        ))}
      </Card>
      <Text variant="detail" color="secondary">
        Your parent chooses these, and can read your messages.
      </Text>
    </Section>
  );
}
