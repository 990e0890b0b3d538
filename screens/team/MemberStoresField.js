import { useTranslation } from 'react-i18next';

import { FieldFrame } from '../../components/FieldFrame';
import { RowGroup } from '../../components/RowGroup';
import { SelectField } from '../../components/SelectField';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../hooks/useAccount';

/** One store for a cashier, and any number for the other roles. */
export function MemberStoresField({ form }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { role, storeIds } = form.values;
  const setStoreIds = (ids) => form.setFieldValue('storeIds', ids);

  if (role === 'cashier') {
    return (
      <SelectField
        label={t('common.store')}
        options={stores.map(({ id, name, city }) => ({ value: id, label: name, detail: city }))}
        value={storeIds[0]}
        onChange={(id) => setStoreIds([id])}
        hint={t('team.editor.storeCodeHint', { code: stores.find(({ id }) => id === storeIds[0])?.code })}
      />
    );
  }
  return (
    <FieldFrame label={t('destinations.Stores')} error={form.getError('storeIds')}>
      <RowGroup>
        {stores.map(({ id, name, city }) => (
          <SwitchRow
            key={id}
            title={name}
            subtitle={city}
            value={storeIds.includes(id)}
            onChange={(isAssigned) =>
              setStoreIds(isAssigned ? [...storeIds, id] : storeIds.filter((other) => other !== id))
            }
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
