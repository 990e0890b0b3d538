import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAccount } from '../../hooks/useAccount';
import { useCart } from '../../hooks/useCart';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { DESTINATIONS } from '../../navigation/destinations';

export function CheckoutActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membership, stores } = useAccount();
  const { store, selectStore } = useSelectedStore();
  const cart = useCart();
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
      cart.clear();
    }
  }

  const actions = [
    stores.length > 1 && {
      icon: 'location-outline',
      title: t('checkout.changeStore'),
      subtitle: store.name,
      onPress: () => setOpenSheet('store'),
    },
    cart.lines.length > 0 && { icon: 'trash-outline', tone: 'red', title: t('checkout.clear'), onPress: confirmClear },
    isCashier && {
      ...DESTINATIONS.Settings,
      title: t('destinations.Settings'),
      onPress: () => navigation.navigate('Settings'),
    },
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
}
