import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { MiniBarChart } from '../../components/MiniBarChart';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const BAR_VALUES = [62, 58, 70, 76, 92, 100, 80];

export function WelcomeIllustration() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.illustration}>
      <Card style={styles.turnover}>
        <Text variant="caption" isSecondary>
          {t('home.turnoverToday')}
        </Text>
        <Text variant="title">{t('auth.welcome.illustration.turnover')}</Text>
        <MiniBarChart values={BAR_VALUES} width={206} height={56} />
      </Card>
      <Card style={styles.delivery}>
        <Row
          icon="checkmark"
          tone="green"
          title={t('auth.welcome.illustration.delivery')}
          subtitle={t('auth.welcome.illustration.items')}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { gap: spacing.screen, paddingHorizontal: 28 },
  turnover: { width: 240, gap: spacing.tight, transform: [{ rotate: '-4deg' }] },
  delivery: { width: 264, alignSelf: 'flex-end', paddingVertical: 2, transform: [{ rotate: '3deg' }] },
});
