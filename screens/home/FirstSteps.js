import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAccount } from '../../hooks/useAccount';
import { useCanOpen } from '../../hooks/useCanOpen';
import { useCatalogStatus } from '../../hooks/useCatalog';

const PRODUCT_STEPS = [
  { routeName: 'ProductEditor', icon: 'pricetags-outline', tone: 'pink' },
  { routeName: 'Import', icon: 'document-text-outline', tone: 'blue' },
];
const SELLING_STEPS = [
  { routeName: 'Checkout', icon: 'barcode-outline', tone: 'violet' },
  { routeName: 'Team', icon: 'people-outline', tone: 'green' },
];

/** Tells the owner of a new store what to do next, until its first sale. */
export function FirstSteps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  const { isCurrencyLocked: hasSales } = useAccount().organization;
  const { isLoading, error, productCount } = useCatalogStatus();

  if (isLoading || error || hasSales) {
    return null;
  }
  const steps = (productCount === 0 ? PRODUCT_STEPS : SELLING_STEPS).filter(({ routeName }) => canOpen(routeName));
  return (
    <RowGroup title={t('home.firstSteps.title')}>
      {steps.map(({ routeName, icon, tone }) => (
        <Row
          key={routeName}
          icon={icon}
          tone={tone}
          title={t(`home.firstSteps.${routeName}.title`)}
          subtitle={t(`home.firstSteps.${routeName}.message`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </RowGroup>
  );
}
