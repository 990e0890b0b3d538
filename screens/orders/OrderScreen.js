import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerCard } from './CustomerCard';
import { HandOverSheets } from './HandOverSheets';
import { OrderActions } from './OrderActions';
import { OrderLines } from './OrderLines';
import { OrderPayment } from './OrderPayment';
import { OrderProgress } from './OrderProgress';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useHandOver, useOrder } from '../../hooks/useOrders';
import { useIsOnline } from '../../hooks/useServices';
import { isOrderEditable } from '../../utils/orders';

export function OrderScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { can, stores } = useAccount();
  const isOnline = useIsOnline();
  const orderQuery = useOrder(route.params.orderId);
  const order = orderQuery.data;
  const handOver = useHandOver(order);
  const [isHandingOver, setIsHandingOver] = useState(false);

  const store = stores.find(({ id }) => id === order?.storeId);
  // A cashier loses access to a pickup that a colleague hands over or cancels.
  const isUnavailable = orderQuery.error?.code === 'forbidden' && order?.status !== 'handed_over';
  const canEdit = can('manageOrders') && order && isOrderEditable(order);
  const hasActions = !isUnavailable && order?.nextStatuses.length > 0;

  const renderOrder = () => (
    <>
      {!isOnline && hasActions && <Banner icon="cloud-offline-outline" message={t('orders.offline')} />}
      <OrderProgress order={order} timeZone={store?.timeZone} />
      <CustomerCard name={order.customerName} phone={order.customerPhone} />
      {order.status === 'handed_over' && <OrderPayment saleId={order.saleId} />}
      <OrderLines order={order} />
    </>
  );

  return (
    <Screen
      title={order ? t('orders.orderNumber', { number: order.number }) : t('orders.order')}
      subtitle={store?.name}
      actions={
        canEdit && (
          <IconButton
            icon="create-outline"
            label={t('orders.edit')}
            onPress={() => navigation.navigate('OrderEditor', { order })}
          />
        )
      }
      footer={hasActions && <OrderActions order={order} onHandOver={() => setIsHandingOver(true)} />}
      onRefresh={orderQuery.refetch}
    >
      {isUnavailable ? (
        <EmptyState
          icon="bag-check-outline"
          tone="grey"
          title={t('orders.gone.title')}
          message={t('orders.gone.message')}
        >
          <Button label={t('orders.gone.action')} isCompact onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <QueryContent query={orderQuery}>{renderOrder}</QueryContent>
      )}
      {isHandingOver && <HandOverSheets order={order} onHandOver={handOver} onClose={() => setIsHandingOver(false)} />}
    </Screen>
  );
}
