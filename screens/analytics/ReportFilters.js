import { View } from 'react-native';

import { DateRangePicker } from '../../components/DateRangePicker';
import { StorePicker } from '../../components/StorePicker';
import { useAccount } from '../../hooks/useAccount';
import { layout } from '../../theme';

export function ReportFilters({ range }) {
  const { stores } = useAccount();
  return (
    <>
      {stores.length > 1 && (
        <View style={layout.row}>
          <StorePicker allowsAllStores />
        </View>
      )}
      <DateRangePicker range={range} />
    </>
  );
}
