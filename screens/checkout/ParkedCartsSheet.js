import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAction } from '../../hooks/useAction';
import { useParkedCarts } from '../../hooks/useCart';
import { useFormat } from '../../hooks/useFormat';
import { layout } from '../../theme';

const NAMED_LINE_COUNT = 3;

export function ParkedCartsSheet({ onClose }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const { parkedCarts, resume, discard } = useParkedCarts();

  const [resumeCart] = useAction(async (saleId) => {
    await resume(saleId);
    onClose();
  });

  const [confirmDiscard] = useAction(async (saleId) => {
    const confirmation = {
      icon: 'trash-outline',
      title: t('checkout.parked.discardTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      await discard(saleId);
      onClose();
    }
  });

  function renderCart({ saleId, lines, total, parkedAt }) {
    const names = lines.slice(0, NAMED_LINE_COUNT).map(({ name }) => name);
    const summary = { count: lines.length, total: formatMoney(total), time: formatDateTime(parkedAt) };
    return (
      <View key={saleId} style={styles.cart}>
        <View style={layout.fill}>
          <Row
            icon="play-outline"
            title={names.join(', ')}
            subtitle={t('checkout.parked.summary', summary)}
            trailing={null}
            onPress={() => resumeCart(saleId)}
          />
        </View>
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('checkout.parked.discard', summary)}
          onPress={() => confirmDiscard(saleId)}
        />
      </View>
    );
  }

  return (
    <Sheet title={t('checkout.parked.title')} onClose={onClose}>
      <Text isSecondary>{t('checkout.parked.hint')}</Text>
      <RowGroup>{parkedCarts.map(renderCart)}</RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cart: { flexDirection: 'row', alignItems: 'center' },
});
