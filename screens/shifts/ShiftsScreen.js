import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShiftCard } from './ShiftCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { StorePicker } from '../../components/StorePicker';
import { useAccount } from '../../hooks/useAccount';
import { useCanOpen } from '../../hooks/useCanOpen';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useShiftReports } from '../../hooks/useShifts';
import { layout } from '../../theme';

/** The shift reports of every phone, newest first. */
export function ShiftsScreen({ navigation }) {
  const { t } = useTranslation();
  const canOpen = useCanOpen();
  const { stores } = useAccount();
  const { store, storeFilter, filteredStores } = useSelectedStore();
  const query = useShiftReports(storeFilter);
  const usesShifts = filteredStores.some(({ shiftsEnabled }) => shiftsEnabled);

  const renderReport = (report) => (
    <ShiftCard report={report} onPress={() => navigation.navigate('ShiftReport', { shiftId: report.id })} />
  );

  const emptyState = (
    <EmptyState
      icon="time-outline"
      title={t('shifts.empty.title')}
      message={t(usesShifts ? 'shifts.empty.message' : 'shifts.disabled')}
    >
      {store.shiftsEnabled && (
        <Button label={t('shifts.open')} isCompact onPress={() => navigation.navigate('Shift')} />
      )}
      {!usesShifts && canOpen('Stores') && (
        <Button label={t('destinations.Stores')} isCompact onPress={() => navigation.navigate('Stores')} />
      )}
    </EmptyState>
  );

  return (
    <Screen title={t('destinations.Shifts')} hasList>
      {stores.length > 1 && (
        <View style={layout.row}>
          <StorePicker allowsAllStores />
        </View>
      )}
      <QueryContent query={query} skeletonRowCount={5}>
        {(reports) => (
          <List
            items={reports}
            renderItem={renderReport}
            isSpaced
            emptyState={emptyState}
            onRefresh={query.refetch}
            onEndReached={query.loadMore}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
