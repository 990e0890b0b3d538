import { useTranslation } from 'react-i18next';

import { SelectField } from './SelectField';
import { useAccount } from '../hooks/useAccount';

/** Chooses one of the user's stores. With one store, it only names it. */
export function StoreField(props) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const options = stores.map(({ id, name, city }) => ({ value: id, label: name, detail: city }));
  return <SelectField label={t('common.store')} options={options} isDisabled={stores.length === 1} {...props} />;
}
