import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { convertAmount } from '../../utils/money';

/** Returns a formatMoney for the amounts of an outbox payload, which may predate a currency correction. */
export function useQueuedMoneyFormat(payload) {
  const { currencyExponent } = useAccount().organization;
  const { formatMoney } = useFormat();
  const payloadExponent = payload?.currencyExponent ?? currencyExponent;
  return (amount) =>
    formatMoney(Math.sign(amount) * convertAmount(Math.abs(amount), payloadExponent, currencyExponent));
}
