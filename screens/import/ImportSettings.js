import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components/SelectField';
import { StoreField } from '../../components/StoreField';
import { useAccount } from '../../hooks/useAccount';

const DECIMAL_SEPARATORS = ['point', 'comma'];

/** The choices that this file needs: the store, its store group, and an earlier answer about decimals. */
export function ImportSettings({ preview, settings, onChange }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  return (
    <>
      {stores.length > 1 && (
        <StoreField
          label={t('import.settings.store')}
          value={settings.storeId}
          onChange={(storeId) => onChange({ storeId })}
        />
      )}
      {preview.storeGroups.length > 1 && (
        <SelectField
          label={t('import.settings.storeGroup')}
          hint={t('import.settings.storeGroupHint')}
          options={preview.storeGroups.map((name) => ({ value: name, label: name }))}
          value={settings.storeGroup ?? preview.storeGroup}
          onChange={(storeGroup) => onChange({ storeGroup })}
        />
      )}
      {settings.decimalSeparator && (
        <SelectField
          label={t('import.decimals.label')}
          options={DECIMAL_SEPARATORS.map((value) => ({ value, label: t(`import.decimals.${value}`) }))}
          value={settings.decimalSeparator}
          onChange={(decimalSeparator) => onChange({ decimalSeparator })}
        />
      )}
    </>
  );
}
