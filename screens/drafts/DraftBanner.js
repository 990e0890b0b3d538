import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RefusalSheet } from './RefusalSheet';
import { Banner } from '../../components/Banner';

/** Says that the draft's latest edits were refused by the server, or are neither stored nor sent. */
export function DraftBanner({ draft }) {
  const { t } = useTranslation();
  const [isReviewing, setIsReviewing] = useState(false);

  return (
    <>
      {!draft.isSaved && draft.operations.length > 0 && <Banner tone="red" message={t('drafts.writeFailed')} />}
      {draft.refusal && (
        <Banner
          tone="red"
          message={t('drafts.refused.banner')}
          actionLabel={t('drafts.refused.review')}
          onPress={() => setIsReviewing(true)}
        />
      )}
      {draft.refusal && isReviewing && <RefusalSheet draft={draft} onClose={() => setIsReviewing(false)} />}
    </>
  );
}
