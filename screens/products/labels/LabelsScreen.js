import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LabelPreview } from './LabelPreview';
import { MissingBarcodesBanner } from './MissingBarcodesBanner';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import { Stepper } from '../../../components/Stepper';
import { useAction } from '../../../hooks/useAction';
import { useProducts } from '../../../hooks/useCatalog';
import { useFormat } from '../../../hooks/useFormat';
import { useDevice } from '../../../hooks/useServices';
import { layout } from '../../../theme';
import { sumBy } from '../../../utils/decimal';
import {
  LABELS_PER_PAGE,
  MAX_LABEL_COUNT,
  PAPER_SIZES,
  renderLabelSheets,
  sumLabelCounts,
  toLabel,
} from '../../../utils/labels';

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PH', 'VE'];

const getDefaultPaper = () => (LETTER_PAPER_REGIONS.includes(getLocales()[0].regionCode) ? 'letter' : 'a4');

/** Prints shelf labels: one for each of `productIds`, or `count` for each `{ productId, count }` of `lines`. */
export function LabelsScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { formatNumber, formatUnitPrice } = useFormat();
  const { printing } = useDevice();
  const [paper, setPaper] = useState(getDefaultPaper);
  const [counts, setCounts] = useState(() =>
    sumLabelCounts(params.lines ?? params.productIds.map((productId) => ({ productId, count: 1 }))),
  );
  const [productIds] = useState(() => [...counts.keys()]);
  const products = useProducts(productIds);
  const labelCount = sumBy(products, ({ id }) => counts.get(id));
  const isOverLimit = labelCount > MAX_LABEL_COUNT;

  function createDocument() {
    const labels = products.flatMap((product) => Array(counts.get(product.id)).fill(toLabel(product, formatUnitPrice)));
    return { html: renderLabelSheets(labels), ...PAPER_SIZES[paper] };
  }
  const [printLabels, isPrinting] = useAction(() => printing.printHtml(createDocument()));
  const [shareLabels, isSharing] = useAction(() =>
    printing.sharePdf({ ...createDocument(), fileName: `${t('products.labels.title')}.pdf` }),
  );

  if (products.length === 0) {
    return (
      <Screen title={t('products.labels.title')}>
        <EmptyState
          icon="print-outline"
          tone="grey"
          title={t('products.labels.emptyTitle')}
          message={t('products.labels.emptyMessage')}
        />
      </Screen>
    );
  }

  const renderProduct = (product) => (
    <Row
      title={product.name}
      subtitle={toLabel(product, formatUnitPrice).barcode ?? t('products.labels.noBarcode')}
      trailing={
        <Stepper
          name={product.name}
          unit="pcs"
          value={counts.get(product.id)}
          max={MAX_LABEL_COUNT}
          onChange={(count) => setCounts(new Map(counts).set(product.id, count))}
        />
      }
    />
  );
  const buttonProps = { isDisabled: labelCount === 0 || isOverLimit, style: layout.fill };
  const pageCount = Math.ceil(labelCount / LABELS_PER_PAGE);

  return (
    <Screen
      title={t('products.labels.title')}
      subtitle={[
        t('products.labels.labelCount', { count: labelCount }),
        t('products.labels.pageCount', { count: pageCount }),
      ].join(' · ')}
      hasList
      footer={
        <>
          {isOverLimit && (
            <Banner tone="red" message={t('products.labels.tooMany', { max: formatNumber(MAX_LABEL_COUNT) })} />
          )}
          <View style={layout.row}>
            <Button
              variant="secondary"
              label={t('products.labels.share')}
              onPress={shareLabels}
              isBusy={isSharing}
              {...buttonProps}
            />
            <Button
              icon="print-outline"
              label={t('products.labels.print')}
              onPress={printLabels}
              isBusy={isPrinting}
              {...buttonProps}
            />
          </View>
        </>
      }
    >
      <List
        items={products}
        renderItem={renderProduct}
        header={
          <>
            <LabelPreview label={toLabel(products[0], formatUnitPrice)} />
            <MissingBarcodesBanner products={products} />
            <Segments
              options={Object.keys(PAPER_SIZES).map((value) => ({ value, label: t(`products.labels.paper.${value}`) }))}
              value={paper}
              onChange={setPaper}
            />
          </>
        }
      />
    </Screen>
  );
}
