import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

export function DuplicateDocumentBanner({ warnings }) {
  const { t } = useTranslation();
  const warning = warnings.find(({ code }) => code === 'duplicate_document');
  return (
    warning && (
      <Banner
        icon="copy-outline"
        message={t('receiving.warnings.duplicateDocument', { number: warning.receiptNumber })}
      />
    )
  );
}
