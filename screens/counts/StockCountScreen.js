import { useTranslation } from 'react-i18next';

import { CountDifferences } from './CountDifferences';
import { CountEditor } from './CountEditor';
import { Screen } from '../../components/Screen';
import { DocumentLoader } from '../drafts/DocumentLoader';

/** Edits the draft `countId`, or shows its corrections once it is posted. */
export function StockCountScreen({ navigation, route }) {
  const { t } = useTranslation();

  function renderCount(draft) {
    const { number, status } = draft.document;
    const title = number ? t('counts.numberedTitle', { number }) : t('counts.new');
    return status === 'draft' ? (
      <CountEditor draft={draft} title={title} />
    ) : (
      <Screen title={title} hasList>
        <CountDifferences count={draft.document} />
      </Screen>
    );
  }

  return (
    <DocumentLoader
      kind="stockCount"
      id={route.params.countId}
      title={t('counts.title')}
      onIdChange={(countId) => navigation.setParams({ countId })}
    >
      {renderCount}
    </DocumentLoader>
  );
}
