import { getOfferedMethods, getUsableMethods } from '../../domain/money/methods';
import { dayIn } from '../../domain/time';
import { usePro } from '../account/useAccount';
import { useServices } from '../handedIn';
import { useNow } from '../useNow';

/** What the signed-in pro's invoice form starts from. */
export function useInvoiceDefaults() {
  const { pro } = usePro();
  const { cardPayments } = useServices();
  return {
    today: dayIn(useNow(), pro.timeZone),
    methods: getUsableMethods(getOfferedMethods(pro.paymentMethods), Boolean(cardPayments)),
  };
}
