import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from './CurrencySheet';
import { InputSheet } from '../../../components/InputSheet';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useAccount } from '../../../hooks/useAccount';
import { useStoreActions } from '../../../hooks/useStoreActions';
import { useToast } from '../../../hooks/useToast';
import { createNameRule } from '../../../utils/validation';

export function BusinessRows() {
  const { t } = useTranslation();
  const { name, currency, isCurrencyLocked } = useAccount().organization;
  const { renameBusiness } = useStoreActions();
  const { showSuccess } = useToast();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function saveName(newName) {
    await renameBusiness(newName);
    showSuccess(t('settings.nameSaved'));
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="briefcase-outline"
          tone="pink"
          title={t('connection.businessName')}
          subtitle={name}
          onPress={() => setOpenSheet('name')}
        />
        <Row
          icon="cash-outline"
          tone="green"
          title={t('common.currency')}
          subtitle={t(isCurrencyLocked ? 'team.currency.locked' : 'team.currency.unlocked')}
          value={currency}
          onPress={isCurrencyLocked ? undefined : () => setOpenSheet('currency')}
        />
      </RowGroup>
      {openSheet === 'name' && (
        <InputSheet
          title={t('connection.businessName')}
          label={t('common.name')}
          initialText={name}
          rule={createNameRule()}
          autoCapitalize="words"
          onSubmit={saveName}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'currency' && <CurrencySheet onClose={closeSheet} />}
    </>
  );
}
