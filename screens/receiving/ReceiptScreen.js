import { useTranslation } from 'react-i18next';

import { PostedReceipt } from './PostedReceipt';
import { ReceiptEditor } from './ReceiptEditor';
import { DocumentLoader } from '../drafts/DocumentLoader';

/** Edits the draft `receiptId`, or shows it read-only once it is posted. */
export function ReceiptScreen({ navigation, route }) {
  const { t } = useTranslation();
  const openReceipt = (receiptId) => navigation.setParams({ receiptId });

  function renderReceipt(draft) {
    const { id, number, status } = draft.document;
    const title = number ? t('receiving.numberedTitle', { number }) : t('receiving.new');
    return status === 'draft' ? (
      <ReceiptEditor draft={draft} title={title} />
    ) : (
      <PostedReceipt key={id} receipt={draft.document} title={title} onReversed={openReceipt} />
    );
  }

  return (
    <DocumentLoader kind="receipt" id={route.params.receiptId} title={t('receiving.title')} onIdChange={openReceipt}>
      {renderReceipt}
    </DocumentLoader>
  );
}
