import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useDraft } from '../../hooks/useDraft';
import { useToast } from '../../hooks/useToast';

/**
 * Calls children with the loaded draft, or shows the screen's loading, error or discarded state.
 * onIdChange receives the id of the follow-up draft when another phone has closed this one.
 */
export function DocumentLoader({ kind, id, title, onIdChange, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showFailure } = useToast();
  const query = useDraft(kind, id, (followUpId) => {
    showFailure(t('drafts.followUp'));
    onIdChange(followUpId);
  });

  if (query.data && query.data.document.status !== 'discarded') {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryContent query={query} skeletonRowCount={5}>
        {() => (
          <EmptyState
            icon="trash-outline"
            tone="grey"
            title={t('drafts.discarded.title')}
            message={t('drafts.discarded.message')}
          >
            <Button label={t('common.close')} variant="neutral" isCompact onPress={navigation.goBack} />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
