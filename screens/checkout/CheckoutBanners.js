import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { SyncBanner } from '../../components/SyncBanner';
import { useShiftPayments } from '../../hooks/useShiftPayments';
import { OpenShiftSheet } from '../shifts/OpenShiftSheet';

export function CheckoutBanners({ cart, store }) {
  const { t } = useTranslation();
  const [isOpeningShift, setIsOpeningShift] = useState(false);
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
          onPress={() => setIsOpeningShift(true)}
        />
      )}
      {isOpeningShift && <OpenShiftSheet storeId={store.id} onClose={() => setIsOpeningShift(false)} />}
      {!cart.isSaved && <Banner tone="red" message={t('errors.storage_failed')} />}
      {cart.isTooLarge && <Banner tone="red" message={t('errors.amount_too_large')} />}
      {cart.hasIgnoredDiscounts && <Banner icon="pricetag-outline" message={t('checkout.discount.ignored')} />}
    </>
  );
}
