import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../theme';

const CORNERS_PATH =
  'M3 43V23Q3 3 23 3H46M254 3H277Q297 3 297 23V43M297 147V167Q297 187 277 187H254M46 187H23Q3 187 3 167V147';

export function Viewfinder() {
  const { t } = useTranslation();
  return (
    <View style={styles.viewfinder}>
      <Svg viewBox="0 0 300 190" style={styles.frame} aria-hidden>
        <Path d={CORNERS_PATH} fill="none" stroke={colors.onPrimary} strokeWidth={5} strokeLinecap="round" />
        <Path d="M22 95H278" stroke={colors.decoration} strokeWidth={3} strokeLinecap="round" />
      </Svg>
      <Text color={colors.onPrimary} align="center" style={styles.hint}>
        {t('scanner.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flexShrink: 1, alignItems: 'center', gap: spacing.screen },
  frame: { flexShrink: 1, width: '84%', height: 190 },
  // The backdrop keeps the hint readable over a bright camera image.
  hint: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
    borderRadius: radii.tile,
    backgroundColor: colors.backdrop,
  },
});
