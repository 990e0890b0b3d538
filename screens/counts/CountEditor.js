import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CountLineRow } from './CountLineRow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useDraftActions } from '../../hooks/useDraft';
import { DraftEditor } from '../drafts/DraftEditor';
import { LineStepper } from '../drafts/LineStepper';
import { RefusedScanBanner } from '../drafts/RefusedScanBanner';
import { SummaryCard } from '../drafts/SummaryCard';
import { useLineEntry } from '../drafts/useLineEntry';

export function CountEditor({ draft, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { edit } = useDraftActions(draft);
  const entry = useLineEntry({
    onAdd: ({ id }, qtyDelta) => edit({ type: 'addQty', productId: id, qtyDelta }),
    acceptsProduct: (product) => product.tracksStock,
  });
  const count = draft.document;
  const otherScope = count.scope === 'full' ? 'partial' : 'full';
  const lastLine = count.lines.find((line) => line.productId === entry.lastEntry.productId);

  const summary = (
    <SummaryCard
      document={count}
      title={t(`counts.scope.${count.scope}`)}
      detail={t('drafts.lineCount', { count: count.lines.length })}
    >
      <Text variant="caption" isSecondary>
        {t(`counts.scope.${count.scope}Hint`)}
      </Text>
    </SummaryCard>
  );

  const scanStatus = (
    <>
      <RefusedScanBanner entry={entry} />
      {lastLine && (
        <Row
          icon="checkmark"
          tone="green"
          title={lastLine.name}
          trailing={<LineStepper line={lastLine} qty={lastLine.countedQty} onEdit={edit} />}
        />
      )}
    </>
  );

  return (
    <DraftEditor
      draft={draft}
      title={title}
      entry={entry}
      summary={summary}
      renderLine={({ productId, name, unit, countedQty }) => (
        <CountLineRow productId={productId} name={name} unit={unit} countedQty={countedQty} onEdit={edit} />
      )}
      getLineQty={(line) => line.countedQty}
      emptyNotice={{ title: t('counts.noLines.title'), message: t('counts.noLines.message') }}
      scanStatus={scanStatus}
      mainAction={{
        label: t('counts.review.action'),
        isDisabled: count.lines.length === 0,
        onPress: () => navigation.navigate('StockCountReview', { countId: draft.id }),
      }}
      menuAction={{
        icon: 'swap-horizontal-outline',
        title: t(`counts.scope.switchTo.${otherScope}`),
        subtitle: t(`counts.scope.${otherScope}Hint`),
        onPress: () => edit({ type: 'setHeader', scope: otherScope }),
      }}
    />
  );
}
