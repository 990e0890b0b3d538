import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DifferenceRow } from './DifferenceRow';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { FigureRow } from '../../components/FigureRow';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { colors } from '../../theme';
import { sumBy } from '../../utils/decimal';
import { groupCountLines } from '../../utils/stockCount';
import { PostingDetails } from '../drafts/PostingDetails';
import { SummaryCard } from '../drafts/SummaryCard';

const renderLine = (line) => <DifferenceRow line={line} />;
const getProductId = (line) => line.productId;

/** The server's comparison of a count with stock: what posting will correct, or what it has corrected. */
export function CountDifferences({ count, onRefresh }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const [filter, setFilter] = useState('differences');
  const linesByFilter = useMemo(() => groupCountLines(count.lines), [count.lines]);
  const { differences, uncounted } = linesByFilter;
  const filters = count.scope === 'full' ? ['differences', 'uncounted', 'matching'] : ['differences', 'matching'];
  const isDraft = count.status === 'draft';

  const formatChange = (amount) =>
    amount === 0
      ? formatMoney(0)
      : t(amount < 0 ? 'format.decrease' : 'format.increase', { value: formatMoney(Math.abs(amount)) });
  const missingValue = sumBy(differences, (line) => Math.min(line.differenceValue, 0));

  const header = (
    <>
      {isDraft && uncounted.length > 0 && (
        <Banner message={t('counts.review.uncounted', { count: uncounted.length })} />
      )}
      <SummaryCard document={count} title={t(`counts.scope.${count.scope}`)}>
        <Text variant="caption" isSecondary>
          {t('counts.review.value')}
        </Text>
        <Text variant="title" color={count.differenceValue < 0 ? colors.danger : colors.text} fitsOneLine>
          {formatChange(count.differenceValue)}
        </Text>
        <FigureRow label={t('counts.review.missing')} value={formatChange(missingValue)} />
        <FigureRow label={t('counts.review.surplus')} value={formatChange(count.differenceValue - missingValue)} />
        {!isDraft && <PostingDetails document={count} />}
      </SummaryCard>
      <ChipRow>
        {filters.map((name) => (
          <Chip
            key={name}
            label={t(`counts.review.filters.${name}`, { total: formatNumber(linesByFilter[name].length) })}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <List
      items={linesByFilter[filter]}
      renderItem={renderLine}
      getKey={getProductId}
      header={header}
      footer={
        <Text variant="caption" isSecondary align="center">
          {t('counts.review.hint')}
        </Text>
      }
      emptyState={<EmptyState icon="checkmark-done-outline" tone="grey" title={t(`counts.review.empty.${filter}`)} />}
      onRefresh={onRefresh}
    />
  );
}
