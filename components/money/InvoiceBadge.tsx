import { Badge, type BadgeProps } from '..';
import type { Invoice } from '../../data/money/records';
import { getInvoiceStage, stageLabels, type InvoiceStage } from '../../domain/money/invoice';

const tones: Record<InvoiceStage, BadgeProps['tone']> = {
  due: 'live',
  overdue: 'problem',
  waiting: 'waiting',
  paid: 'finished',
  refundDue: 'problem',
  refunded: 'finished',
  void: 'finished',
};

export function InvoiceBadge({ invoice, now }: { invoice: Invoice; now: Date }) {
  const stage = getInvoiceStage(invoice, now);
  return <Badge label={stageLabels[stage]} tone={tones[stage]} />;
}
