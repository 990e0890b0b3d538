import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductPickerSheet } from '../../components/ProductPickerSheet';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useServices';

/** Resolves an unknown barcode's line: into a new product, into an existing one, or by removing it. */
export function UnknownBarcodeSheet({ barcode, storeId, onEdit, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canCreate = useAccount().can('manageProducts') && isOnline;
  const [isChoosing, setIsChoosing] = useState(false);

  function removeLine() {
    onEdit({ type: 'removeLine', barcode });
    onClose();
  }

  function createProduct() {
    onClose();
    navigation.navigate('ProductEditor', { barcode });
  }

  if (isChoosing) {
    return (
      <ProductPickerSheet
        title={t('receiving.unknown.chooseTitle')}
        storeId={storeId}
        onSelect={({ id }) => onEdit({ type: 'resolveBarcode', barcode, productId: id })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={barcode} onClose={onClose}>
      <RowGroup>
        {canCreate && (
          <Row
            icon="add"
            title={t('scanner.createProduct')}
            subtitle={t('receiving.unknown.createHint')}
            onPress={createProduct}
          />
        )}
        <Row
          icon="search-outline"
          tone="blue"
          title={t('receiving.unknown.choose')}
          subtitle={t('receiving.unknown.chooseHint')}
          onPress={() => setIsChoosing(true)}
        />
        <Row icon="trash-outline" tone="red" title={t('receiving.line.remove')} onPress={removeLine} />
      </RowGroup>
    </Sheet>
  );
}
