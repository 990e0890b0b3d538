import { useQueryClient } from '@tanstack/react-query';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DownloadBanner } from './DownloadBanner';
import { FirstSteps } from './FirstSteps';
import { HOME_HEADER_OVERLAP, HomeHeader } from './HomeHeader';
import { LowStockCard } from './LowStockCard';
import { OpenDraftsCard } from './OpenDraftsCard';
import { OpenOrdersCard } from './OpenOrdersCard';
import { QuickActions } from './QuickActions';
import { TopProducts } from './TopProducts';
import { TurnoverCard } from './TurnoverCard';
import { LightStatusBar } from '../../components/LightStatusBar';
import { SyncBanner } from '../../components/SyncBanner';
import { useAccount } from '../../hooks/useAccount';
import { useRefreshCatalog } from '../../hooks/useCatalog';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSession } from '../../hooks/useSession';
import { colors, spacing } from '../../theme';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { InvitationCards } from '../team/InvitationCards';

export function HomeScreen() {
  const { can, membership } = useAccount();
  const { top } = useSafeAreaInsets();
  const queryClient = useQueryClient();
  const refreshCatalog = useRefreshCatalog();
  const { refreshAccount } = useSession();
  const refreshControl = useRefreshControl(() =>
    Promise.all([refreshAccount(), refreshCatalog(), queryClient.invalidateQueries()]),
  );

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={[styles.statusBarFill, { height: top }]} />
      <ScrollView refreshControl={refreshControl} showsVerticalScrollIndicator={false}>
        <HomeHeader />
        <View style={styles.content}>
          {can('viewAnalytics') && <TurnoverCard />}
          <View style={styles.cards}>
            {can('viewOrders') ? <OpenOrdersCard /> : <OpenDraftsCard />}
            <LowStockCard />
          </View>
          <SyncBanner />
          <DownloadBanner />
          <InvitationCards />
          {!membership && <ConnectionBanner />}
          {can('manageOrganization') && <FirstSteps />}
          <QuickActions />
          {can('viewAnalytics') && <TopProducts />}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  statusBarFill: { backgroundColor: colors.primary },
  content: { gap: spacing.gap, marginTop: -HOME_HEADER_OVERLAP, paddingHorizontal: spacing.screen, paddingBottom: 40 },
  cards: { flexDirection: 'row', gap: spacing.gap },
});
