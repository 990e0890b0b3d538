import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../../components/Text';
import { colors, radii, spacing } from '../../../theme';
import { drawBarcode } from '../../../utils/barcodeDrawing';
import { isLongPrice } from '../../../utils/labels';

/** Shows a label of toLabel about as it will be printed. */
export function LabelPreview({ label: { name, price, barcode } }) {
  const drawing = barcode && drawBarcode(barcode);
  return (
    <View style={styles.backdrop}>
      <View style={styles.label}>
        <Text variant="chip" numberOfLines={2}>
          {name}
        </Text>
        <Text variant={isLongPrice(price) ? 'subheading' : 'title'} align="right" fitsOneLine>
          {price}
        </Text>
        {drawing && (
          <View>
            <Svg width="100%" height={34} viewBox={`0 0 ${drawing.width} 1`} preserveAspectRatio="none" aria-hidden>
              <Path d={drawing.path} fill={colors.text} />
            </Svg>
            <Text variant="caption" align="center" numberOfLines={1}>
              {barcode}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.primarySoft,
  },
  label: {
    width: 230,
    gap: spacing.tight,
    padding: spacing.gap,
    borderRadius: spacing.inline,
    backgroundColor: colors.card,
  },
});
