import { useTranslation } from 'react-i18next';

import { DeviceCard } from './DeviceCard';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDevices } from '../../hooks/useTeam';

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useDevices();
  const { dataUpdatedAt } = query;

  return (
    <Screen title={t('destinations.Devices')} hasList>
      <QueryContent query={query}>
        {(devices) => (
          <List
            items={devices}
            isSpaced
            renderItem={(device) => <DeviceCard device={device} checkedAt={dataUpdatedAt} />}
            onRefresh={query.refetch}
            footer={
              devices.length > 0 && (
                <Text variant="caption" isSecondary align="center">
                  {t('team.devices.note')}
                </Text>
              )
            }
            emptyState={
              <EmptyState
                icon="phone-portrait-outline"
                tone="blue"
                title={t('team.devices.empty.title')}
                message={t('team.devices.empty.message')}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
