import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { SyncBanner } from '../../components/SyncBanner';
import { useShiftPayments } from '../../hooks/useShiftPayments';

export function CheckoutBanners({ cart, store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shiftId } = useShiftPayments(store.id);

  return (
    <>
      <SyncBanner />
      {store.shiftsEnabled && !shiftId && (
        <Banner
          tone="violet"
          icon="time-outline"
          message={t('shifts.none.title')}
          actionLabel={t('shifts.open')}
          onPress={() => navigation.navigate('Shift')}
        />
      )}
      {!cart.isSaved && <Banner tone="red" message={t('errors.storage_failed')} />}
      {cart.isTooLarge && <Banner tone="red" message={t('errors.amount_too_large')} />}
      {cart.hasIgnoredDiscounts && <Banner icon="pricetag-outline" message={t('checkout.discount.ignored')} />}
    </>
  );
}
