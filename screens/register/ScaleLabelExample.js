import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '../../components/FieldFrame';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { layout, radii, spacing, tones } from '../../theme';

const ITEM_CODE = '00001';
const VALUE_DIGITS = '02750';

/** Shows how the digits of a label with prefix and content are read. */
export function ScaleLabelExample({ prefix, content }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const value = Number(VALUE_DIGITS);
  const parts = [
    { digits: prefix, caption: t('register.scale.example.prefix'), tone: tones.violet },
    { digits: ITEM_CODE, caption: t('register.scale.example.itemCode'), tone: tones.blue },
    {
      digits: VALUE_DIGITS,
      caption: content === 'weight' ? formatQuantity(value / 1000, 'kg') : formatMoney(value),
      tone: tones.green,
    },
  ];

  return (
    <FieldFrame label={t('register.scale.example.title')} hint={t('register.scale.example.hint', { code: ITEM_CODE })}>
      <View style={layout.row}>
        {parts.map(({ digits, caption, tone }) => (
          <View key={digits} accessible style={[styles.part, { backgroundColor: tone.fill }]}>
            <Text variant="key" color={tone.text}>
              {digits}
            </Text>
            <Text variant="caption" color={tone.text} numberOfLines={1}>
              {caption}
            </Text>
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  part: { ...layout.center, flexGrow: 1, flexShrink: 1, padding: spacing.inline, borderRadius: radii.tile },
});
