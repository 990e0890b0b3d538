import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SampleBadge } from '../../components/SampleBadge';
import { StorePicker } from '../../components/StorePicker';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useClock } from '../../hooks/useClock';
import { brandGradient, colors, layout, radii, sizes, spacing } from '../../theme';

/** How far the first card reaches into the header. */
export const HOME_HEADER_OVERLAP = 44;

function getDayPart() {
  const hour = new Date().getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organization, stores } = useAccount();
  const dayPart = useClock(getDayPart);

  return (
    // Vertical, so that its top edge matches the fill behind the status bar.
    <LinearGradient colors={brandGradient.colors} style={styles.header}>
      <View style={layout.row}>
        <View style={styles.logo}>
          <Icon name="storefront" size={22} color={colors.primary} />
        </View>
        <View style={layout.fill}>
          <Text variant="caption" color={colors.onPrimary}>
            {t(`home.greeting.${dayPart}`)}
          </Text>
          <Text variant="heading" color={colors.onPrimary} role="heading" numberOfLines={2}>
            {organization.name}
          </Text>
        </View>
        <SampleBadge />
        <IconButton
          icon="person-outline"
          variant="onDark"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {stores.length > 1 && (
        <View style={layout.row}>
          <StorePicker allowsAllStores />
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.gap,
    padding: spacing.screen,
    paddingBottom: HOME_HEADER_OVERLAP + spacing.screen,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },

  logo: {
    ...layout.center,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: 14,
    backgroundColor: colors.card,
  },
});
