import { formatCents } from '../../domain/cents';
import { forceCancelInvoice } from '../../domain/money/transitions';
import { formatDay } from '../../domain/timeLabels';
import type { Reportable } from '../core/reportable';
import { read, ref } from '../core/store';
import { readAsPayer } from './access';
import { transitionInvoice } from './transitionInvoice';

export const invoiceReportable: Reportable = {
  async inspect(context, { targetId }) {
    const invoice = await readAsPayer(context, targetId);
    const text = [
      `Invoice for ${formatCents(invoice.totalCents)}, due ${formatDay(invoice.dueDate, 'withYear')}`,
      ...invoice.items.map(({ label, amountCents }) => `${label}: ${formatCents(amountCents)}`),
    ].join('\n');
    const { issuerId: authorId, issuerName: authorName } = invoice;
    return {
      accusedId: authorId,
      evidence: [{ authorId, authorName, text, mediaUrl: null, reported: true }],
    };
  },
  async remove(context, { targetId }) {
    const invoice = await read(ref('invoices', targetId));
    if (invoice) await transitionInvoice(context, invoice, forceCancelInvoice);
  },
};
