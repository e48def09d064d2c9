export const invoiceFilterLabels = {
  all: 'All',
  waiting: 'To answer',
  overdue: 'Overdue',
  due: 'Due',
  paid: 'Paid',
  void: 'Void',
} as const;

export type InvoiceFilter = keyof typeof invoiceFilterLabels;
