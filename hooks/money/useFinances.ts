import { useState } from 'react';
import {
  fetchIssuedInvoices,
  invoicePageSize,
  watchIssuedInvoices,
  watchTally,
} from '../../api/money/invoices';
import { mapLoadable } from '../../data/loadable';
import type { InvoiceFilter } from '../../data/money/filters';
import { standingExplanations, standingOf } from '../../domain/account/standing';
import { buildInvoicesCsv } from '../../domain/money/format';
import { dayIn } from '../../domain/time';
import { usePro } from '../account/useAccount';
import { useDevice } from '../handedIn';
import { useLive } from '../useLive';
import { useLivePages } from '../useLivePages';
import { useNow } from '../useNow';

/** The signed-in pro's totals and invoices, or those of one of their teams. */
export function useFinances(teamId?: string) {
  const { pro } = usePro();
  const { files } = useDevice();
  const now = useNow();
  const [filter, onFilter] = useState<InvoiceFilter>('all');
  const selection = { issuerId: pro.id, teamId, filter, today: dayIn(now, pro.timeZone) };
  const standing = standingOf(pro, now);
  return {
    now,
    zone: pro.timeZone,
    blockedReason: standing === 'good' ? null : standingExplanations[standing],
    isLapsed: standing === 'lapsed',
    tally: mapLoadable(useLive(watchTally(pro.id, teamId)), (tally) => tally ?? {}),
    invoices: useLivePages((count) => watchIssuedInvoices(selection, count), invoicePageSize),
    filter,
    onFilter,
    async onExport() {
      const file = {
        name: `pinnie-invoices-${filter}-${selection.today}.csv`,
        mimeType: 'text/csv',
      };
      await files.shareText(file, buildInvoicesCsv(await fetchIssuedInvoices(selection), now));
    },
  };
}
