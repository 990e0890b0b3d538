import { useTranslation } from 'react-i18next';

import { useQueuedMoneyFormat } from './useQueuedMoneyFormat';
import { useFormat } from '../../hooks/useFormat';
import { formatSaleNumber } from '../../utils/sale';

const ICONS_BY_TYPE = {
  sale: 'receipt-outline',
  shiftOpening: 'lock-open-outline',
  cashMovement: 'cash-outline',
  shiftClosing: 'lock-closed-outline',
  receipt: 'download-outline',
  stockCount: 'clipboard-outline',
  damagedRecord: 'warning-outline',
  damagedDraft: 'warning-outline',
};

function getAmount({ total, openingCash, countedCash, amount, direction }) {
  return direction === 'out' ? -amount : (total ?? openingCash ?? countedCash ?? amount);
}

/** Returns the icon and the texts of an entry of useSyncQueue. A text that the entry lacks is undefined. */
export function useEntryDescription({ type, error, item, draft }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const formatMoney = useQueuedMoneyFormat(item?.payload);
  const createdAt = (item ?? draft)?.createdAt;
  const reasonKeys = error && [`sync.reasons.${error.code}`, `errors.${error.code}`, 'sync.reasons.unknown'];

  return {
    icon: ICONS_BY_TYPE[type],
    title: t(`sync.types.${type}`),
    reference: type === 'sale' ? formatSaleNumber(item.id) : draft?.document.supplier || undefined,
    time: createdAt && formatDateTime(createdAt),
    amount: item && formatMoney(getAmount(item.payload)),
    changes: draft && t('sync.changes', { count: draft.operations.length }),
    reason: error && t(reasonKeys, { replace: error.details }),
  };
}
