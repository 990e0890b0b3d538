import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeIllustration } from './WelcomeIllustration';
import { Button } from '../../components/Button';
import { Decoration } from '../../components/Decoration';
import { LightStatusBar } from '../../components/LightStatusBar';
import { Text } from '../../components/Text';
import { brandGradient, colors, layout, radii, spacing } from '../../theme';

const MIN_HEIGHT_FOR_ILLUSTRATION = 720;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <LinearGradient {...brandGradient} style={styles.screen}>
      <LightStatusBar />
      <Decoration />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.brand, { paddingTop: insets.top + 24 }]}>
          <View style={styles.logo}>
            <Image source={require('../../assets/mark.png')} tintColor={colors.primary} style={styles.mark} />
          </View>
          <Text variant="title" color={colors.onPrimary}>
            {t('common.appName')}
          </Text>
        </View>
        <View style={styles.illustration}>{height >= MIN_HEIGHT_FOR_ILLUSTRATION && <WelcomeIllustration />}</View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + 24 }]}>
          <Text variant="display" role="heading">
            {t('auth.welcome.title')}
          </Text>
          <Text isSecondary style={styles.message}>
            {t('auth.welcome.message')}
          </Text>
          <Button label={t('auth.welcome.phone')} onPress={() => navigation.navigate('PhoneSignIn')} />
          <Button
            label={t('auth.welcome.cashier')}
            variant="secondary"
            onPress={() => navigation.navigate('CashierSignIn')}
          />
        </View>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1 },
  brand: { ...layout.row, gap: spacing.gap, paddingHorizontal: 24 },
  logo: { ...layout.center, width: 44, height: 44, borderRadius: 14, overflow: 'hidden', backgroundColor: colors.card },
  mark: { width: 60, height: 60 },
  illustration: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.gap },
  panel: {
    gap: spacing.gap,
    padding: 24,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  message: { marginBottom: spacing.inline },
});
