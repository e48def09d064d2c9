import { formatCents } from '../../domain/cents';
import { formatInvoiceTitle, getInvoiceStage } from '../../domain/money/invoice';
import { formatDay } from '../../domain/timeLabels';
import { sweep } from '../core/job';
import { notify } from '../core/notify';
import { collection, read, ref } from '../core/store';
import { updateInvoice } from './invoiceStore';
import { getNoticeSubject } from './notices';

export const remindPayers = sweep({
  schedule: 'every 60 minutes',
  due: (now) => collection('invoices').where('remindAt', '<=', now),
  async settle(context, { id }) {
    const invoice = await read(ref('invoices', id));
    if (!invoice?.remindAt || invoice.remindAt > context.now) return;
    const overdue = getInvoiceStage(invoice, context.now) === 'overdue';
    const reminder = overdue ? 'overdue' : 'dueSoon';
    const summary = `${formatCents(invoice.totalCents)} to ${invoice.issuerName} for ${formatInvoiceTitle(invoice)}`;
    await notify(context, invoice.guardianIds, {
      ...getNoticeSubject(invoice),
      key: `invoice/${id}/${reminder}/${invoice.dueDate}`,
      topic: 'reminders',
      title: overdue ? 'An invoice is overdue' : 'An invoice is due soon',
      body: `${summary} ${overdue ? 'was' : 'is'} due ${formatDay(invoice.dueDate)}.`,
    });
    await updateInvoice(id, (current) =>
      current.lastReminder === 'overdue' ? current : { ...current, lastReminder: reminder },
    );
  },
});
