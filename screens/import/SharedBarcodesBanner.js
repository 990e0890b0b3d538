import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSheet } from './ListSheet';
import { Banner } from '../../components/Banner';
import { OptionSheet } from '../../components/OptionSheet';
import { Row } from '../../components/Row';
import { useFormat } from '../../hooks/useFormat';
import { findBarcodeOwner } from '../../utils/importOptions';

/** Opens the barcodes that several products share, where the user chooses which keeps each. */
export function SharedBarcodesBanner({ conflicts, rowsByBarcode, onChoose }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const [isListOpen, setIsListOpen] = useState(false);
  const [openConflict, setOpenConflict] = useState(null);

  if (conflicts.length === 0) {
    return null;
  }
  const isResolved = conflicts.every((conflict) => findBarcodeOwner(conflict, rowsByBarcode));

  function renderConflict(conflict) {
    const owner = findBarcodeOwner(conflict, rowsByBarcode);
    return (
      <Row
        icon={owner ? 'checkmark-outline' : 'help-outline'}
        tone={owner ? 'green' : 'amber'}
        title={conflict.barcode}
        subtitle={
          owner
            ? t('import.barcodes.owner', { name: owner.name })
            : t('import.barcodes.noOwner', { count: conflict.candidates.length })
        }
        onPress={() => setOpenConflict(conflict)}
      />
    );
  }

  const toOption = ({ row, name, salePrice }, index) => ({
    value: index,
    label: name,
    detail: t(row === undefined ? 'import.barcodes.existingCandidate' : 'import.barcodes.rowCandidate', {
      row,
      price: formatMoney(salePrice),
    }),
  });

  return (
    <>
      <Banner
        icon="barcode-outline"
        tone={isResolved ? 'blue' : 'amber'}
        message={t('import.barcodes.banner', { count: conflicts.length, total: formatNumber(conflicts.length) })}
        actionLabel={t(isResolved ? 'import.barcodes.review' : 'import.barcodes.choose')}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <ListSheet
          title={t('import.barcodes.title')}
          note={t('import.barcodes.note')}
          items={conflicts}
          renderItem={renderConflict}
          onClose={() => setIsListOpen(false)}
        />
      )}
      {openConflict && (
        <OptionSheet
          title={t('import.barcodes.question', { barcode: openConflict.barcode })}
          options={openConflict.candidates.map(toOption)}
          value={openConflict.candidates.indexOf(findBarcodeOwner(openConflict, rowsByBarcode))}
          onSelect={(index) => onChoose(openConflict.barcode, openConflict.candidates[index].row)}
          onClose={() => setOpenConflict(null)}
        />
      )}
    </>
  );
}
