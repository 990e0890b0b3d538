import { useTranslation } from 'react-i18next';

import { ProfileCard } from './ProfileCard';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useCanOpen } from '../../hooks/useCanOpen';
import { DESTINATIONS } from '../../navigation/destinations';
import { ConnectionBanner } from '../connection/ConnectionBanner';

const ROUTE_NAMES_BY_GROUP = {
  figures: ['Analytics', 'SalesHistory', 'Shifts', 'Export'],
  goods: ['Stock', 'Receipts', 'StockCounts', 'Transfer', 'Reorder', 'Import', 'UnknownBarcodes'],
  business: ['Team', 'Stores', 'RegisterSettings', 'Devices'],
  phone: ['Sync', 'Settings'],
};

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { membership } = useAccount();
  const canOpen = useCanOpen();

  return (
    <Screen title={t('tabs.More')}>
      <ProfileCard onPress={() => navigation.navigate('Settings')} />
      {!membership && <ConnectionBanner />}
      {Object.entries(ROUTE_NAMES_BY_GROUP).map(([group, routeNames]) => (
        <RowGroup key={group} title={t(`settings.groups.${group}`)}>
          {routeNames.filter(canOpen).map((routeName) => (
            <Row
              key={routeName}
              {...DESTINATIONS[routeName]}
              title={t(`destinations.${routeName}`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
