import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useServices';

/** Says that no product has barcode, and offers to create one when the user can. onCreate precedes the editor. */
export function UnknownBarcodeBanner({ barcode, onCreate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canCreate = useAccount().can('manageProducts') && isOnline;

  function createProduct() {
    onCreate?.();
    navigation.navigate('ProductEditor', { barcode });
  }

  return (
    <Banner
      icon="help-circle-outline"
      message={t('scanner.unknown', { barcode })}
      {...(canCreate && { actionLabel: t('scanner.createProduct'), onPress: createProduct })}
    />
  );
}
