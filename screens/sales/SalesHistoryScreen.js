import { useTranslation } from 'react-i18next';

import { SaleList } from './SaleList';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DateRangePicker } from '../../components/DateRangePicker';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StorePicker } from '../../components/StorePicker';
import { useDateRange } from '../../hooks/useDateRange';
import { useFormat } from '../../hooks/useFormat';
import { useSaleHistory } from '../../hooks/useSales';
import { useSelectedStore } from '../../hooks/useSelectedStore';

/** Takes the optional params `from` and `to` (or `preset`), `isMarked` and `cashierMembershipId`. */
export function SalesHistoryScreen({ navigation, route }) {
  const { isMarked = false, cashierMembershipId } = route.params ?? {};
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const { storeFilter } = useSelectedStore();
  const range = useDateRange(route.params);
  const filters = { storeId: storeFilter, from: range.from, to: range.to, isMarked, cashierMembershipId };
  const salesQuery = useSaleHistory(filters);
  const emptyKey = isMarked ? 'sales.history.emptyMarked' : 'sales.history.empty';

  return (
    <Screen title={t('destinations.SalesHistory')} subtitle={formatDateRange(range)} hasList>
      <DateRangePicker range={range} />
      <ChipRow>
        {cashierMembershipId && (
          <Chip
            label={salesQuery.data?.[0]?.cashierName || t('sales.history.oneCashier')}
            icon="person-outline"
            trailingIcon="close"
            isSelected
            onPress={() => navigation.setParams({ cashierMembershipId: undefined })}
          />
        )}
        <StorePicker allowsAllStores />
        <Chip
          label={t('sales.history.marked')}
          icon="flag-outline"
          trailingIcon={isMarked ? 'close' : undefined}
          isSelected={isMarked}
          onPress={() => navigation.setParams({ isMarked: !isMarked })}
        />
      </ChipRow>
      <SaleList
        // Another filter starts at the top.
        key={JSON.stringify(filters)}
        query={salesQuery}
        showsStore={!storeFilter}
        emptyState={
          <EmptyState
            icon={isMarked ? 'flag-outline' : 'receipt-outline'}
            tone="blue"
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
