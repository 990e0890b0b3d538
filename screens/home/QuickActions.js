import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HomeCard } from './HomeCard';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useCanOpen } from '../../hooks/useCanOpen';
import { DESTINATIONS } from '../../navigation/destinations';
import { spacing } from '../../theme';

// In order of preference: each role gets the first four that it may open.
const ROUTE_NAMES = ['Analytics', 'Stock', 'Receipts', 'SalesHistory', 'StockCounts', 'Products'];
const ACTION_COUNT = 4;

export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeNames = ROUTE_NAMES.filter(useCanOpen()).slice(0, ACTION_COUNT);

  return (
    <>
      <Text variant="subheading" role="heading" style={styles.title}>
        {t('home.quickActions')}
      </Text>
      <View style={styles.actions}>
        {routeNames.map((routeName) => (
          <HomeCard key={routeName} onPress={() => navigation.navigate(routeName)} style={styles.action}>
            <IconTile {...DESTINATIONS[routeName]} isRound />
            <Text variant="pill" fitsOneLine>
              {t(`destinations.${routeName}`)}
            </Text>
          </HomeCard>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.tight },
  actions: { flexDirection: 'row', gap: spacing.inline },
  action: { flex: 1, alignItems: 'center', gap: spacing.inline, paddingHorizontal: 2, paddingVertical: spacing.gap },
});
