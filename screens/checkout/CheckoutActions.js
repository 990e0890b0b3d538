import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAccount } from '../../hooks/useAccount';
import { useCanOpen } from '../../hooks/useCanOpen';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useShiftPayments } from '../../hooks/useShiftPayments';
import { DESTINATIONS } from '../../navigation/destinations';

export const CheckoutActions = memo(function CheckoutActions({ hasLines, onClear }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membership, stores } = useAccount();
  const { store, selectStore } = useSelectedStore();
  const { shiftId } = useShiftPayments(store.id);
  const canOpen = useCanOpen();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  // A cashier has no tab bar, so the register is also their way to everything else.
  const isCashier = membership.role === 'cashier';

  async function confirmClear() {
    const confirmation = {
      icon: 'trash-outline',
      title: t('checkout.clearTitle'),
      confirmLabel: t('checkout.clear'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      onClear();
    }
  }

  const linkTo = (routeName, title, appearance = DESTINATIONS[routeName]) =>
    canOpen(routeName) && { ...appearance, title, onPress: () => navigation.navigate(routeName) };

  const actions = [
    (store.shiftsEnabled || shiftId) && linkTo('Shift', t('shifts.title'), DESTINATIONS.Shifts),
    linkTo('FindSale', t('checkout.findSale'), DESTINATIONS.SalesHistory),
    isCashier && linkTo('CashierSignIn', t('checkout.changeCashier'), DESTINATIONS.Team),
    stores.length > 1 && {
      icon: 'location-outline',
      title: t('checkout.changeStore'),
      subtitle: store.name,
      onPress: () => setOpenSheet('store'),
    },
    linkTo('Sync', t('destinations.Sync')),
    isCashier && linkTo('Settings', t('destinations.Settings')),
    hasLines && { icon: 'trash-outline', tone: 'red', title: t('checkout.clear'), onPress: confirmClear },
  ];

  return (
    <>
      {isCashier && (
        <IconButton
          icon="pricetags-outline"
          label={t('checkout.lookUp')}
          onPress={() => navigation.navigate('Products')}
        />
      )}
      {isCashier && (
        <IconButton icon="bag-outline" label={t('checkout.pickups')} onPress={() => navigation.navigate('Orders')} />
      )}
      {actions.some(Boolean) && (
        <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={() => setOpenSheet('menu')} />
      )}
      {openSheet === 'menu' && <MenuSheet title={t('checkout.title')} actions={actions} onClose={closeSheet} />}
      {openSheet === 'store' && (
        <OptionSheet
          title={t('common.store')}
          options={stores.map(({ id, name }) => ({ value: id, label: name }))}
          value={store.id}
          onSelect={selectStore}
          onClose={closeSheet}
        />
      )}
    </>
  );
});
