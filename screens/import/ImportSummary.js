import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSheet } from './ListSheet';
import { PriceChangeRow } from './PriceChangeRow';
import { ProblemRow } from './ProblemRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useFormat } from '../../hooks/useFormat';

/** The counts of a preview or of an applied import. Each count with details opens its list. */
export function ImportSummary({ result }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const [openName, setOpenName] = useState(null);
  const errors = useMemo(() => result.problems.filter(({ isRowSkipped }) => isRowSkipped), [result]);
  const warnings = useMemo(() => result.problems.filter(({ isRowSkipped }) => !isRowSkipped), [result]);

  const renderProduct = ({ row, name, salePrice }) => (
    <Row title={name} subtitle={t('import.row', { row })} value={formatMoney(salePrice)} />
  );
  const renderPriceChange = (change) => <PriceChangeRow change={change} />;
  const renderProblem = (problem) => <ProblemRow problem={problem} />;

  const sections = [
    {
      name: 'created',
      icon: 'add-circle-outline',
      tone: 'green',
      count: result.createCount,
      items: result.created,
      renderItem: renderProduct,
    },
    {
      name: 'updated',
      icon: 'create-outline',
      tone: 'blue',
      count: result.updateCount,
      items: result.updated,
      renderItem: renderProduct,
    },
    {
      name: 'priceChanges',
      icon: 'pricetag-outline',
      tone: 'pink',
      count: result.priceChanges.length,
      items: result.priceChanges,
      renderItem: renderPriceChange,
    },
    {
      name: 'skipped',
      icon: 'close-circle-outline',
      tone: 'red',
      count: result.skippedCount,
      items: errors,
      renderItem: renderProblem,
    },
    {
      name: 'warnings',
      icon: 'alert-circle-outline',
      tone: 'amber',
      count: warnings.length,
      items: warnings,
      renderItem: renderProblem,
    },
    { name: 'openingStock', icon: 'cube-outline', tone: 'violet', count: result.openingStockCount },
    { name: 'unchanged', icon: 'checkmark-outline', tone: 'grey', count: result.unchangedCount },
  ].filter(({ count }) => count > 0);
  const openSection = sections.find(({ name }) => name === openName);

  return (
    <>
      <RowGroup title={t(result.isApplied ? 'import.summary.appliedTitle' : 'import.summary.previewTitle')}>
        {sections.map(({ name, icon, tone, count, items }) => (
          <Row
            key={name}
            icon={icon}
            tone={tone}
            title={t(`import.summary.${name}`)}
            value={formatNumber(count)}
            onPress={items && (() => setOpenName(name))}
          />
        ))}
      </RowGroup>
      {openSection && (
        <ListSheet
          title={t(`import.summary.${openName}`)}
          note={
            openSection.items.length < openSection.count &&
            t('import.summary.partialList', { shown: openSection.items.length, total: formatNumber(openSection.count) })
          }
          items={openSection.items}
          renderItem={openSection.renderItem}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
}
