import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Replaces a screen whose product is no longer in the catalog. */
export function MissingProductScreen({ title }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState icon="trash-outline" tone="grey" title={t('products.deleted')} />
    </Screen>
  );
}
