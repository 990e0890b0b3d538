import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { StoreField } from '../../components/StoreField';
import { useAction } from '../../hooks/useAction';
import { useCreateStockCount } from '../../hooks/useDrafts';
import { useSelectedStore } from '../../hooks/useSelectedStore';

const SCOPES = [
  { scope: 'partial', icon: 'albums-outline', tone: 'violet' },
  { scope: 'full', icon: 'storefront-outline', tone: 'amber' },
];

export function NewCountSheet({ onCreated, onClose }) {
  const { t } = useTranslation();
  const { store } = useSelectedStore();
  const createStockCount = useCreateStockCount();
  const [storeId, setStoreId] = useState(store.id);

  const [startCount] = useAction((scope) => {
    onClose();
    onCreated(createStockCount({ storeId, scope }));
  });

  return (
    <Sheet title={t('counts.new')} onClose={onClose}>
      <StoreField value={storeId} onChange={setStoreId} />
      <RowGroup>
        {SCOPES.map(({ scope, ...appearance }) => (
          <Row
            key={scope}
            {...appearance}
            title={t(`counts.scope.${scope}`)}
            subtitle={t(`counts.scope.${scope}Hint`)}
            onPress={() => startCount(scope)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
