import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SearchBar } from '../../components/SearchBar';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';

/** The search box and status chips of a filter from useProductFilter. */
export function ProductFilterBar({ filter, onScanPress }) {
  const { t } = useTranslation();
  const { can } = useAccount();
  const { formatNumber } = useFormat();
  const { criteria, updateCriteria, productsByStatus } = filter;
  const statuses = can('viewStock') ? ['all', 'low', 'inactive'] : ['all', 'inactive'];

  return (
    <>
      <SearchBar
        value={criteria.query}
        onChangeText={(query) => updateCriteria({ query })}
        placeholder={t('common.nameOrBarcode')}
        onScanPress={onScanPress}
      />
      <ChipRow>
        {statuses.map((status) => (
          <Chip
            key={status}
            label={t(`products.filters.${status}`, { total: formatNumber(productsByStatus[status].length) })}
            isSelected={status === criteria.status}
            onPress={() => updateCriteria({ status })}
          />
        ))}
      </ChipRow>
    </>
  );
}
