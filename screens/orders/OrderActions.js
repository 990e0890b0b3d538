import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAction } from '../../hooks/useAction';
import { useOrderActions } from '../../hooks/useOrders';
import { useIsOnline } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** The buttons for the order's nextStatuses, which list the next step before cancellation. */
export function OrderActions({ order, onHandOver }) {
  const { t } = useTranslation();
  const { changeStatus } = useOrderActions();
  const { showSuccess } = useToast();
  const isOnline = useIsOnline();
  const [nextStatus] = order.nextStatuses;

  async function setStatus(status) {
    await changeStatus(order.id, status);
    showSuccess(t(`orders.changed.${status}`));
  }

  const [advanceOrder, isAdvancing] = useAction(() => setStatus(nextStatus));
  const [cancelOrder, isCancelling] = useAction(() => setStatus('cancelled'));

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      icon: 'close-circle-outline',
      title: t('orders.cancel.title', { number: order.number }),
      message: t('orders.cancel.message'),
      confirmLabel: t('orders.actions.cancelled'),
      cancelLabel: t('orders.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelOrder();
    }
  }

  return (
    <>
      <Button
        label={t(`orders.actions.${nextStatus}`)}
        isDisabled={!isOnline || isCancelling}
        isBusy={isAdvancing}
        onPress={nextStatus === 'handed_over' ? onHandOver : advanceOrder}
      />
      {order.nextStatuses.includes('cancelled') && (
        <Button
          label={t('orders.actions.cancelled')}
          variant="dangerLink"
          isDisabled={!isOnline || isAdvancing}
          isBusy={isCancelling}
          onPress={confirmCancellation}
        />
      )}
    </>
  );
}
