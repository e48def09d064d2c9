import { buildInvoice } from '../invoice';

/** An open $150 invoice, due 2027-04-15 in America/Los_Angeles. */
export const buildSampleInvoice = (overrides = {}) =>
  buildInvoice({
    id: 'invoice-1',
    issuerId: 'jo',
    issuerName: 'Jo Park',
    issuerRole: 'trainer',
    payerId: 'pat',
    payerName: 'Pat Lee',
    guardianIds: ['pat'],
    childIds: ['robin'],
    childNames: { robin: 'Robin' },
    teamId: null,
    bookingId: null,
    registrationId: null,
    items: [{ label: 'Spring dues', amountCents: 15000 }],
    dueDate: '2027-04-15',
    timeZone: 'America/Los_Angeles',
    methods: ['card', 'cashapp', 'venmo'],
    handles: { cashapp: 'jopark', venmo: 'jo-park' },
    issuedAt: new Date('2027-04-01T17:00Z'),
    ...overrides,
  });
