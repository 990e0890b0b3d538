import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StockValueCard } from './StockValueCard';
import { Banner } from '../../components/Banner';
import { useAccount } from '../../hooks/useAccount';
import { useCanOpen } from '../../hooks/useCanOpen';

const ADVICE_BY_FILTER = {
  low: { tone: 'violet', icon: 'cart-outline', routeName: 'Reorder' },
  negative: { tone: 'red', icon: 'clipboard-outline', routeName: 'StockCounts' },
};

/** Heads the stock list: the value of all stock, or the next step for a filter of shortages. */
export function StockSummary({ filter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useAccount();
  const canOpen = useCanOpen();

  if (filter === 'all') {
    return can('viewCosts') && <StockValueCard />;
  }
  const { routeName, ...appearance } = ADVICE_BY_FILTER[filter];
  return (
    <Banner
      {...appearance}
      message={t(`stock.advice.${filter}.message`)}
      {...(canOpen(routeName) && {
        actionLabel: t(`stock.advice.${filter}.action`),
        onPress: () => navigation.navigate(routeName),
      })}
    />
  );
}
