import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HomeCard } from './HomeCard';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { layout, spacing } from '../../theme';

/** A half-width card with one count, which is undefined while unknown. */
export function CountCard({ icon, tone, title, count, note, onPress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <HomeCard onPress={onPress} style={layout.fill}>
      <View style={styles.top}>
        <IconTile icon={icon} tone={tone} />
        {note && <Pill label={note} tone={tone} />}
      </View>
      <Text variant="label" isSecondary>
        {title}
      </Text>
      <Text variant="title" fitsOneLine>
        {count === undefined ? t('common.unknownValue') : formatNumber(count)}
      </Text>
    </HomeCard>
  );
}

const styles = StyleSheet.create({
  top: {
    ...layout.spread,
    flexGrow: 1,
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: spacing.tight,
    marginBottom: spacing.tight,
  },
});
