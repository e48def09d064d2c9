import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Button, Card, Row, Stack, Text, useFeedback } from '..';
import { manualMethodLabels, type Invoice, type ManualMethod } from '../../data/money/records';
import { formatCents } from '../../domain/cents';
import { buildPaymentLink, formatHandle } from '../../domain/money/methods';

const instructionFormatters: Record<ManualMethod, (amount: string) => string> = {
  zelle: (amount) => `In your bank’s app, send ${amount} by Zelle to`,
  cashapp: (amount) => `Send ${amount} on Cash App to`,
  venmo: (amount) => `Send ${amount} on Venmo to`,
  check: (amount) => `Make a check for ${amount} payable to`,
};

export interface OtherAppHandlers {
  onCopy: (text: string) => Promise<void>;
  onOpenLink: (url: string) => Promise<void>;
}

interface PayInstructionsProps extends OtherAppHandlers {
  invoice: Invoice;
  method: ManualMethod;
}

export function PayInstructions({ invoice, method, onCopy, onOpenLink }: PayInstructionsProps) {
  const { toast } = useFeedback();
  const handle = formatHandle(invoice, method);
  const link = buildPaymentLink(invoice, method);
  return (
    <Card fill="tint">
      <Stack gap="xs">
        <Text variant="detail" color="secondary">
          {instructionFormatters[method](formatCents(invoice.totalCents))}
        </Text>
        <Text variant="figure" selectable>
          {handle}
        </Text>
      </Stack>
      <Row wrap>
        <Button
          look="outline"
          small
          icon={Copy}
          label="Copy"
          onPress={() => onCopy(handle).then(() => toast('Copied'))}
        />
        {link !== null && (
          <Button
            look="strong"
            small
            icon={ExternalLink}
            label={`Open ${manualMethodLabels[method]}`}
            onPress={() => onOpenLink(link)}
          />
        )}
      </Row>
      <Text variant="detail" color="secondary">
        {`Once it’s ${method === 'check' ? 'handed over' : 'sent'}, say so below, and ${invoice.issuerName} will confirm it.`}
      </Text>
    </Card>
  );
}
