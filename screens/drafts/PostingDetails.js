import { useTranslation } from 'react-i18next';

import { useDocumentStore } from './useDocumentStore';
import { Divider } from '../../components/Divider';
import { FigureRow } from '../../components/FigureRow';
import { useFormat } from '../../hooks/useFormat';

/** The closing rows of a posted document's summary card. */
export function PostingDetails({ document }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const store = useDocumentStore(document);
  return (
    <>
      <Divider />
      <FigureRow label={t('drafts.startedBy')} value={document.createdByName || t('common.formerMember')} />
      <FigureRow label={t('drafts.postedAt')} value={formatDateTime(document.postedAt, store?.timeZone)} />
    </>
  );
}
