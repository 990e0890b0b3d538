import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useCanOpen } from '../../hooks/useCanOpen';

const APPEARANCES_BY_CAUSE = {
  search: { icon: 'search-outline', tone: 'grey', textKey: 'states.noResults' },
  all: { icon: 'cube-outline', tone: 'violet', textKey: 'stock.empty.all' },
  low: { icon: 'checkmark-circle-outline', tone: 'green', textKey: 'stock.empty.low' },
  negative: { icon: 'checkmark-circle-outline', tone: 'green', textKey: 'stock.empty.negative' },
};

/** `cause` is 'search', or the name of the filter that has no entries. */
export function StockEmptyState({ cause }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  const { icon, tone, textKey } = APPEARANCES_BY_CAUSE[cause];

  return (
    <EmptyState icon={icon} tone={tone} title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
      {cause === 'all' && canOpen('ProductEditor') && (
        <Button label={t('products.add')} isCompact onPress={() => navigation.navigate('ProductEditor')} />
      )}
    </EmptyState>
  );
}
