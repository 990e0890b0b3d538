import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';

/** Shows why there is no preview: a question about decimals, a fault of the file, or a failed request. */
export function PreviewError({ error, onRetry, onPickFile, onChooseSeparator }) {
  const { t, i18n } = useTranslation();
  const messageKey = `import.fileErrors.${error.code}`;

  if (error.code === 'ambiguous_number') {
    return (
      <EmptyState
        icon="help-circle-outline"
        tone="amber"
        title={t('import.decimals.title')}
        message={t('import.decimals.question', { replace: error.details })}
      >
        <Button
          variant="secondary"
          isCompact
          label={t('import.decimals.point')}
          onPress={() => onChooseSeparator('point')}
        />
        <Button
          variant="secondary"
          isCompact
          label={t('import.decimals.comma')}
          onPress={() => onChooseSeparator('comma')}
        />
      </EmptyState>
    );
  }
  if (!i18n.exists(messageKey)) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('import.fileErrorTitle')}
      message={t(messageKey, { replace: error.details })}
    >
      <Button isCompact label={t('import.chooseAnotherFile')} onPress={onPickFile} />
    </EmptyState>
  );
}
