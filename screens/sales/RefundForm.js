import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { METHOD_APPEARANCES } from './methodAppearances';
import { RefundLineRow } from './RefundLineRow';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldFrame } from '../../components/FieldFrame';
import { List } from '../../components/List';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useServices';
import { layout } from '../../theme';
import { sumBy } from '../../utils/decimal';
import { buildRefundLines, getRefundableQty, getRefundableQuantities } from '../../utils/refunds';

const REFUND_METHODS = ['cash', 'card'];

/** Chooses what to refund of sale, and passes `{ lines, method, returnsToStock }` to the async onSubmit. */
export function RefundForm({ sale, onSubmit }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isOnline = useIsOnline();
  const [quantitiesByLineNumber, setQuantities] = useState({});
  const [method, setMethod] = useState(sale.method === 'card' ? 'card' : 'cash');
  const [returnsToStock, setReturnsToStock] = useState(true);

  const lines = buildRefundLines(sale, quantitiesByLineNumber);
  const chosenLines = lines.filter((line) => line.refundQty > 0);
  const isAllChosen = lines.every((line) => line.refundQty === getRefundableQty(line));
  const amount = formatMoney(sumBy(chosenLines, (line) => line.refundTotal));

  const [submit, isSubmitting] = useAction(() =>
    onSubmit({
      lines: chosenLines.map(({ lineNumber, refundQty }) => ({ lineNumber, qty: refundQty })),
      method,
      returnsToStock,
    }),
  );

  async function confirmRefund() {
    const isConfirmed = await requestConfirmation({
      icon: METHOD_APPEARANCES[method].icon,
      title: t('sales.refund.confirmTitle', { amount }),
      message: t(`sales.refund.confirmMessage.${method}`),
      confirmLabel: t('sales.refund.confirm'),
    });
    if (isConfirmed) {
      await submit();
    }
  }

  const screenProps = { title: t('sales.refund.title'), subtitle: sale.number };
  if (lines.length === 0) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="return-down-back"
          tone="grey"
          title={t('sales.refund.nothingLeft.title')}
          message={t('sales.refund.nothingLeft.message')}
        />
      </Screen>
    );
  }

  const listHeader = (
    <View style={layout.spread}>
      <Text variant="subheading" role="heading">
        {t('sales.refund.choose')}
      </Text>
      <Button
        label={t(isAllChosen ? 'sales.refund.selectNone' : 'sales.refund.selectAll')}
        variant="link"
        isCompact
        onPress={() => setQuantities(isAllChosen ? {} : getRefundableQuantities(sale))}
      />
    </View>
  );

  const listFooter = (
    <>
      <FieldFrame label={t('sales.refund.method')}>
        <Segments
          options={REFUND_METHODS.map((value) => ({
            value,
            label: t(`methods.${value}`),
            icon: METHOD_APPEARANCES[value].icon,
          }))}
          value={method}
          onChange={setMethod}
        />
      </FieldFrame>
      <RowGroup>
        <SwitchRow
          title={t('sales.refund.returnsToStock')}
          subtitle={t('sales.refund.returnsToStockHint')}
          value={returnsToStock}
          onChange={setReturnsToStock}
        />
      </RowGroup>
    </>
  );

  return (
    <Screen
      {...screenProps}
      hasList
      footer={
        <Button
          label={t('sales.refund.submit', { amount })}
          isDisabled={!isOnline || chosenLines.length === 0}
          isBusy={isSubmitting}
          onPress={confirmRefund}
        />
      }
    >
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('sales.refund.offline')} />}
      <List
        items={lines}
        getKey={(line) => String(line.lineNumber)}
        renderItem={(line) => (
          <RefundLineRow
            line={line}
            onChange={(qty) => setQuantities((quantities) => ({ ...quantities, [line.lineNumber]: qty }))}
          />
        )}
        header={listHeader}
        footer={listFooter}
      />
    </Screen>
  );
}
