import { useTranslation } from 'react-i18next';

import { Divider } from '../../components/Divider';
import { FigureRow } from '../../components/FigureRow';
import { useFormat } from '../../hooks/useFormat';

/** The closing rows of a posted document's summary card. */
export function PostingDetails({ document }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <>
      <Divider />
      <FigureRow label={t('drafts.startedBy')} value={document.createdByName || t('common.formerMember')} />
      <FigureRow label={t('drafts.postedAt')} value={formatDateTime(document.postedAt)} />
    </>
  );
}
