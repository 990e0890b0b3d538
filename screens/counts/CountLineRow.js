import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { requestConfirmation } from '../../hooks/confirmation';
import { layout, spacing } from '../../theme';
import { LineStepper } from '../drafts/LineStepper';

/** A counted product. It takes the line's fields as props, so that a scan renders only its own row. */
export const CountLineRow = memo(function CountLineRow({ onEdit, ...line }) {
  const { t } = useTranslation();
  const { productId, name, unit } = line;

  async function removeLine() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('counts.removal.title'),
      message: t('counts.removal.message', { name }),
      confirmLabel: t('counts.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onEdit({ type: 'removeLine', productId });
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.product}>
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        {unit !== 'pcs' && (
          <Text variant="caption" isSecondary>
            {t(`units.name.${unit}`)}
          </Text>
        )}
      </View>
      <View style={styles.controls}>
        <LineStepper line={line} qty={line.countedQty} onEdit={onEdit} />
        <IconButton icon="trash-outline" variant="plain" label={t('counts.remove', { name })} onPress={removeLine} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Large quantities and narrow screens push the controls onto a second line.
  row: { ...layout.row, flexWrap: 'wrap', paddingVertical: spacing.gap },
  product: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  controls: { flexDirection: 'row', marginLeft: 'auto', marginRight: -spacing.gap },
});
