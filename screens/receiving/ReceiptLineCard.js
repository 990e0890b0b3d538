import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MismatchPill } from './MismatchPill';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { colors, layout, sizes, spacing, tones } from '../../theme';
import { getMismatch } from '../../utils/receipt';
import { LineStepper } from '../drafts/LineStepper';

/**
 * An editable line. It takes the line's fields as props, because every response of the server
 * has new line objects, and a scan must render only its own row. lastCost marks an unusual cost.
 */
export const ReceiptLineCard = memo(function ReceiptLineCard({
  lastCost,
  onEdit,
  onFieldPress,
  onResolvePress,
  ...line
}) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const { name, unit, expectedQty } = line;
  const expected = expectedQty === undefined ? t('common.unknownValue') : formatQuantity(expectedQty, unit);

  const renderField = (field, value, align) => (
    <Touchable
      label={t(`receiving.line.${field}Of`, { name, value })}
      onPress={() => onFieldPress({ line, focusedField: field })}
      style={styles.field}
    >
      <Text variant="caption" isSecondary align={align}>
        {t(`receiving.line.${field}`)}
      </Text>
      <Text variant="rowTitle" align={align}>
        {value}
      </Text>
    </Touchable>
  );

  return (
    <Card style={[styles.card, getMismatch(line) !== 0 && styles.mismatched]}>
      <View style={layout.row}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <MismatchPill line={line} />
      </View>
      <View style={styles.figures}>
        <LineStepper line={line} qty={line.scannedQty} onEdit={onEdit} />
        <View style={styles.fields}>
          {renderField('expected', expected, 'left')}
          {renderField('cost', formatMoney(line.unitCost), 'right')}
        </View>
      </View>
      {lastCost !== undefined && (
        <Text variant="label" color={tones.amber.text}>
          {t('receiving.warnings.lastCost', { lastCost: formatMoney(lastCost) })}
        </Text>
      )}
      {!line.productId && (
        <Banner
          tone="pink"
          icon="help-circle-outline"
          message={t('receiving.unknown.label')}
          actionLabel={t('receiving.unknown.resolve')}
          onPress={() => onResolvePress(line.barcode)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.inline, paddingVertical: spacing.gap },
  mismatched: { borderColor: colors.warningBorder, backgroundColor: colors.warningCard },
  name: { flex: 1, minWidth: '45%' },
  // Large figures push the fields onto a second line.
  figures: { ...layout.spread, flexWrap: 'wrap' },
  fields: { ...layout.spread, flexGrow: 1, maxWidth: '100%', justifyContent: 'flex-end' },
  field: { minWidth: 66, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
