import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConnectionPrompt } from './useConnectionPrompt';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { layout, radii, spacing, tones } from '../../theme';

const TONES_BY_STATUS = { none: tones.violet, pending: tones.amber, rejected: tones.red, member: tones.green };

export function ConnectionBanner() {
  const { t } = useTranslation();
  const { status, takeStep } = useConnectionPrompt();
  const tone = TONES_BY_STATUS[status];

  return (
    <View style={[styles.banner, { backgroundColor: tone.fill }]}>
      <View style={styles.text}>
        <Text variant="chip" color={tone.text}>
          {t(`connection.banner.${status}.title`)}
        </Text>
        <Text variant="caption" color={tone.text}>
          {t(`connection.banner.${status}.message`)}
        </Text>
      </View>
      <Button label={t(`connection.banner.${status}.action`)} isCompact onPress={() => takeStep()} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...layout.row, flexWrap: 'wrap', padding: 14, borderRadius: radii.homeCard, gap: spacing.inline },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
