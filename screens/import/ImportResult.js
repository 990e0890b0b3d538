import { useTranslation } from 'react-i18next';

import { ImportSummary } from './ImportSummary';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function ImportResult({ result, onPickFile, onDone }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('destinations.Import')} footer={<Button label={t('common.done')} onPress={onDone} />}>
      <EmptyState
        icon="checkmark-done-outline"
        tone="green"
        title={t('import.result.title')}
        message={t(result.skippedCount > 0 ? 'import.result.skippedMessage' : 'import.result.message')}
      >
        <Button variant="neutral" isCompact label={t('import.chooseAnotherFile')} onPress={onPickFile} />
      </EmptyState>
      <ImportSummary result={result} />
    </Screen>
  );
}
