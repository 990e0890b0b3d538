import { useTranslation } from 'react-i18next';

import { EntryActions } from './EntryActions';
import { SaleLines } from './SaleLines';
import { useEntryDescription } from './useEntryDescription';
import { Banner } from '../../components/Banner';
import { Divider } from '../../components/Divider';
import { FigureRow } from '../../components/FigureRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';

export function EntrySheet({ entry, onClose, ...actions }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { title, reference, time, amount, changes, reason } = useEntryDescription(entry);
  const { item, draft } = entry;
  const { lines, method } = item?.payload ?? {};
  const store = stores.find(({ id }) => id === (item ?? draft)?.storeId);

  return (
    <Sheet
      title={title}
      accessory={amount && <Text variant="heading">{amount}</Text>}
      onClose={onClose}
      footer={<EntryActions entry={entry} onClose={onClose} {...actions} />}
    >
      {reason ? (
        <Banner tone="red" message={reason} />
      ) : (
        <Banner icon="time-outline" message={t('sync.entry.pending')} />
      )}
      {entry.record && <Text isSecondary>{t(`sync.entry.${entry.type}`)}</Text>}
      {reference && <FigureRow label={t(draft ? 'sync.entry.supplier' : 'sync.entry.number')} value={reference} />}
      {time && <FigureRow label={t('sync.entry.time')} value={time} />}
      {store && <FigureRow label={t('common.store')} value={store.name} />}
      {method && <FigureRow label={t('sync.entry.method')} value={t(`methods.${method}`)} />}
      {changes && <FigureRow label={t('sync.entry.unsent')} value={changes} />}
      {lines && (
        <>
          <Divider />
          <SaleLines sale={item.payload} />
        </>
      )}
    </Sheet>
  );
}
