import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { convertFormValues, orderSchema, toFormValues, toOrderContent } from './orderForm';
import { OrderLinesField } from './OrderLinesField';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FigureRow } from '../../components/FigureRow';
import { FormField } from '../../components/FormField';
import { PhoneField } from '../../components/PhoneField';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StoreField } from '../../components/StoreField';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useOrderActions, useOrderTotal } from '../../hooks/useOrders';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useIsOnline } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** Edits the `order` param, or places a new order. */
export function OrderEditorScreen({ navigation, route }) {
  const { order } = route.params ?? {};
  const { t } = useTranslation();
  const { organization, stores } = useAccount();
  const { currencyExponent } = organization;
  const { store } = useSelectedStore();
  const { formatMoney } = useFormat();
  const { createOrder, updateOrder } = useOrderActions();
  const { showSuccess } = useToast();
  const isOnline = useIsOnline();
  // Made once, so that saving again after a lost response does not place a second order.
  const [newOrderId] = useState(randomUUID);
  const [initialValues] = useState(() => toFormValues(order, store.id, currencyExponent));

  async function placeOrder(values) {
    const { id, number } = await createOrder({ id: newOrderId, storeId: values.storeId, ...toOrderContent(values) });
    showSuccess(t('orders.editor.placed', { number }));
    allowExit();
    navigation.replace('Order', { orderId: id });
  }

  async function saveOrder(values) {
    await updateOrder(order.id, toOrderContent(values));
    showSuccess(t('orders.editor.saved'));
    allowExit();
    navigation.goBack();
  }

  const submitOrder = order ? saveOrder : placeOrder;
  const form = useForm({
    initialValues,
    validationSchema: orderSchema,
    onSubmit: (values) => submitOrder(convertFormValues(values, currencyExponent)),
  });
  const allowExit = useDiscardGuard(form.dirty);
  const { isPickup, lines, storeId } = convertFormValues(form.values, currencyExponent);
  const setLines = (newLines) => form.setValues((values) => ({ ...values, lines: newLines, currencyExponent }));
  const total = useOrderTotal(lines);

  const footer = (
    <>
      <FigureRow label={t('common.total')} value={formatMoney(total)} isTotal />
      <Button
        label={t(order ? 'common.save' : 'orders.editor.place')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen
      title={t(order ? 'orders.edit' : 'orders.new')}
      subtitle={order && t('orders.number', { number: order.number })}
      footer={footer}
    >
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('orders.offline')} />}
      <FormField
        form={form}
        name="customerName"
        label={t('orders.editor.customerName')}
        autoCapitalize="words"
        autoFocus={!order}
      />
      <PhoneField form={form} label={t('orders.editor.phone')} />
      {!order && stores.length > 1 && <StoreField {...form.bindChoice('storeId')} />}
      <RowGroup>
        <SwitchRow
          title={t('orders.pickup')}
          subtitle={t(isPickup ? 'orders.editor.pickupOn' : 'orders.editor.pickupOff')}
          {...form.bindChoice('isPickup')}
        />
      </RowGroup>
      <OrderLinesField storeId={storeId} value={lines} error={form.getError('lines')} onChange={setLines} />
    </Screen>
  );
}
