import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportProgressSheet } from '../../components/ExportProgressSheet';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useExport } from '../../hooks/useExport';
import { useShareSupplierOrder } from '../../hooks/useSupplierOrder';
import { toLocalDate } from '../../utils/dates';

/** Shares the selected supplier's `{ productId, name, unit, qty }` lines, or the store's whole list. */
export function ReorderShareButton({ store, lines, onOrderShared }) {
  const { t } = useTranslation();
  const { can } = useAccount();
  const exporter = useExport();
  const shareSupplierOrder = useShareSupplierOrder();
  const [isOpen, setIsOpen] = useState(false);

  const getToday = () => toLocalDate(Date.now(), store.timeZone);
  const [shareOrder, isSharing] = useAction(async () => {
    await shareSupplierOrder(lines, getToday());
    onOrderShared();
  });

  const actions = [
    lines.length > 0 && {
      icon: 'paper-plane-outline',
      title: t('stock.reorder.share.order'),
      subtitle: t('stock.reorder.share.orderDetail'),
      onPress: shareOrder,
    },
    can('export') && {
      icon: 'document-text-outline',
      tone: 'green',
      title: t('stock.reorder.share.list'),
      subtitle: t('stock.reorder.share.listDetail'),
      onPress: () => exporter.start('reorder', { storeId: store.id, from: getToday(), to: getToday() }),
    },
  ];
  const title = t('stock.reorder.share.title');

  return (
    <>
      <IconButton
        icon="share-outline"
        label={title}
        isDisabled={isSharing || !actions.some(Boolean)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
      <ExportProgressSheet exporter={exporter} />
    </>
  );
}
