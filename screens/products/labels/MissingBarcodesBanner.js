import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { requestConfirmation } from '../../../hooks/confirmation';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useProductActions } from '../../../hooks/useProductActions';
import { useToast } from '../../../hooks/useToast';

/** Says how many of products have no barcode, and lets a manager give them internal ones. */
export function MissingBarcodesBanner({ products }) {
  const { t } = useTranslation();
  const { can } = useAccount();
  const { assignInternalBarcodes } = useProductActions();
  const { showSuccess } = useToast();
  const productIds = products.filter(({ barcodes }) => barcodes.length === 0).map(({ id }) => id);
  const count = productIds.length;

  const [createBarcodes] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'barcode-outline',
      title: t('products.internalBarcodes.title', { count }),
      message: t('products.internalBarcodes.message'),
      confirmLabel: t('products.internalBarcodes.confirm', { count }),
    });
    if (isConfirmed) {
      await assignInternalBarcodes(productIds);
      showSuccess(t('products.internalBarcodes.done', { count }));
    }
  });

  if (count === 0) {
    return null;
  }
  const action = can('manageProducts') && {
    actionLabel: t('products.internalBarcodes.action'),
    onPress: createBarcodes,
  };
  return <Banner icon="barcode-outline" message={t('products.internalBarcodes.missing', { count })} {...action} />;
}
