import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSheet } from './ListSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useFormat } from '../../hooks/useFormat';

const FIELDS = [
  'ignored',
  'name',
  'sku',
  'barcode',
  'salePrice',
  'purchasePrice',
  'unit',
  'stock',
  'minStock',
  'category',
  'taxRate',
  'active',
  'tracksStock',
];

/** Shows the field of each column, and calls onAssign with a column's index and its new field. */
export function ColumnMapping({ columns, onAssign }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [isListOpen, setIsListOpen] = useState(false);
  const [openColumn, setOpenColumn] = useState(null);
  // The export of another app has dozens of these, so they have a list of their own.
  const ignoredColumns = columns.filter(({ field }) => field === 'ignored');

  const getTitle = ({ header, index }) => header || t('import.columns.unnamed', { number: index + 1 });

  const renderColumn = (column) => (
    <Row
      key={column.index}
      title={getTitle(column)}
      subtitle={column.sampleValue}
      trailing={
        column.field === 'ignored' ? undefined : (
          <Pill icon="arrow-forward" label={t(`import.fields.${column.field}`)} tone="violet" />
        )
      }
      onPress={() => setOpenColumn(column)}
    />
  );

  function assignField(field) {
    setIsListOpen(false);
    onAssign(openColumn.index, field);
  }

  return (
    <>
      <RowGroup title={t('import.columns.title')}>
        {columns.filter(({ field }) => field !== 'ignored').map(renderColumn)}
        {ignoredColumns.length > 0 && (
          <Row
            title={t('import.columns.ignored')}
            value={formatNumber(ignoredColumns.length)}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </RowGroup>
      {isListOpen && (
        <ListSheet
          title={t('import.columns.ignored')}
          note={t('import.columns.ignoredNote')}
          items={ignoredColumns}
          renderItem={renderColumn}
          onClose={() => setIsListOpen(false)}
        />
      )}
      {openColumn && (
        <OptionSheet
          title={t('import.columns.question', { header: getTitle(openColumn) })}
          options={FIELDS.map((field) => ({ value: field, label: t(`import.fields.${field}`) }))}
          value={openColumn.field}
          onSelect={assignField}
          onClose={() => setOpenColumn(null)}
        />
      )}
    </>
  );
}
