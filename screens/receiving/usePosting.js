import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useDraftActions } from '../../hooks/useDraft';
import { useToast } from '../../hooks/useToast';
import { listUnresolvedLines } from '../../utils/receipt';

/** Posts a receipt in two steps. `reviewedReceipt` is the server's state that the user confirms, and stays fixed. */
export function usePosting(draft) {
  const { t } = useTranslation();
  const { showFailure, showSuccess } = useToast();
  const actions = useDraftActions(draft);
  const [reviewedReceipt, setReviewedReceipt] = useState(null);

  const [startReview, isLoadingReview] = useAction(async () => {
    const receipt = await actions.fetchForReview();
    if (listUnresolvedLines(receipt.lines).length > 0) {
      showFailure(t('errors.unresolved_barcodes'));
    } else {
      // Another phone may have posted it meanwhile.
      setReviewedReceipt(receipt.status === 'draft' ? receipt : null);
    }
  });

  async function post() {
    try {
      await actions.post(reviewedReceipt);
    } catch (error) {
      if (error.code === 'stale_version') {
        await startReview();
      }
      throw error;
    }
    showSuccess(t('receiving.post.done'));
  }

  return { reviewedReceipt, isLoadingReview, startReview, post, cancelReview: () => setReviewedReceipt(null) };
}
