import { useTranslation } from 'react-i18next';

import { ShiftFigures } from './ShiftFigures';
import { ShiftSummaryCard } from './ShiftSummaryCard';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useShiftReport } from '../../hooks/useShifts';

/** The server's report of a shift on any phone. */
export function ShiftReportScreen({ route }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const query = useShiftReport(route.params.shiftId);
  const store = stores.find(({ id }) => id === query.data?.storeId);

  return (
    <Screen title={t('shifts.report')} subtitle={store?.name} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(report) => (
          <>
            <ShiftSummaryCard report={report} timeZone={store?.timeZone} />
            <ShiftFigures report={report} timeZone={store?.timeZone} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
