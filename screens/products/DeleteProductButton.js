import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAction } from '../../hooks/useAction';
import { useProductActions } from '../../hooks/useProductActions';
import { useToast } from '../../hooks/useToast';

/** Deletes the product, or offers to deactivate it when it has sales. */
export function DeleteProductButton({ product, onRemoved }) {
  const { t } = useTranslation();
  const { deleteProduct, updateProduct } = useProductActions();
  const { showSuccess } = useToast();

  async function offerDeactivation() {
    const isConfirmed = await requestConfirmation({
      icon: 'eye-off-outline',
      title: t('products.deactivation.title'),
      message: t('products.deactivation.message'),
      confirmLabel: t('products.deactivation.confirm'),
    });
    if (isConfirmed) {
      await updateProduct(product, { active: false });
      showSuccess(t('products.deactivation.done'));
      onRemoved();
    }
  }

  const [confirmDeletion, isDeleting] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('products.deletion.title', { name: product.name }),
      message: t('products.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteProduct(product.id);
      showSuccess(t('products.deleted'));
      onRemoved();
    } catch (error) {
      if (error.code !== 'product_has_sales') {
        throw error;
      }
      await offerDeactivation();
    }
  });

  return (
    <Button variant="dangerLink" label={t('products.deletion.action')} onPress={confirmDeletion} isBusy={isDeleting} />
  );
}
