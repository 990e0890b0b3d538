import { useTranslation } from 'react-i18next';

import { ColumnMapping } from './ColumnMapping';
import { ImportSettings } from './ImportSettings';
import { ImportSummary } from './ImportSummary';
import { PreviewError } from './PreviewError';
import { SharedBarcodesBanner } from './SharedBarcodesBanner';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProductImport } from '../../hooks/useProductImport';
import { useToast } from '../../hooks/useToast';
import { assignColumn } from '../../utils/importOptions';

export function ImportPreview({ file, onPickFile, onApplied }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { previewQuery, settings, updateSettings, rowsByBarcode, chooseBarcodeOwner, applyImport } =
    useProductImport(file);
  const { data: preview, error, isFetching } = previewQuery;
  useDiscardGuard(settings.columns.length > 0 || rowsByBarcode.size > 0);

  const [confirmImport, isApplying] = useAction(async () => {
    onApplied(await applyImport());
    showSuccess(t('import.result.toast'));
  });

  const hasChanges =
    preview && preview.createCount + preview.updateCount + preview.openingStockCount + rowsByBarcode.size > 0;
  const isMissingColumn = preview?.problems.some(({ code }) => code === 'missing_column');
  const isUpToDate = preview && !hasChanges && preview.skippedCount === 0;

  return (
    <Screen
      title={t('import.preview.title')}
      subtitle={t('import.preview.subtitle')}
      footer={
        preview && (
          <Button
            label={t('import.preview.apply')}
            onPress={confirmImport}
            isDisabled={!hasChanges}
            isBusy={isApplying || isFetching}
          />
        )
      }
    >
      <RowGroup>
        <Row
          icon="document-text-outline"
          tone="blue"
          title={file.name}
          trailing={
            <Button
              variant="link"
              isCompact
              label={t('import.changeFile')}
              isDisabled={isApplying}
              onPress={onPickFile}
            />
          }
        />
      </RowGroup>
      {!preview && !error && <Skeleton />}
      {!preview && error && (
        <PreviewError
          error={error}
          onRetry={previewQuery.refetch}
          onPickFile={onPickFile}
          onChooseSeparator={(decimalSeparator) => updateSettings({ decimalSeparator })}
        />
      )}
      {preview && (
        <>
          <ImportSettings preview={preview} settings={settings} onChange={updateSettings} />
          {isUpToDate && <Banner tone="green" icon="checkmark-circle-outline" message={t('import.preview.upToDate')} />}
          <SharedBarcodesBanner
            conflicts={preview.barcodeConflicts}
            rowsByBarcode={rowsByBarcode}
            onChoose={chooseBarcodeOwner}
          />
          {isMissingColumn ? (
            <Banner tone="red" message={t('import.problems.missing_column')} />
          ) : (
            <ImportSummary result={preview} />
          )}
          <ColumnMapping
            columns={preview.columns}
            onAssign={(index, field) => updateSettings({ columns: assignColumn(settings.columns, index, field) })}
          />
        </>
      )}
    </Screen>
  );
}
