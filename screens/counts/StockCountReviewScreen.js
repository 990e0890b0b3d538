import { useTranslation } from 'react-i18next';

import { CountDifferences } from './CountDifferences';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDraftActions } from '../../hooks/useDraft';
import { useStockCountReview } from '../../hooks/useStockCountReview';
import { useToast } from '../../hooks/useToast';
import { groupCountLines } from '../../utils/stockCount';

/** Shows what posting the draft `countId` would correct, and lets an owner or manager post it. */
export function StockCountReviewScreen({ navigation, route }) {
  const { countId } = route.params;
  const { t } = useTranslation();
  const { can } = useAccount();
  const { showSuccess } = useToast();
  const actions = useDraftActions({ kind: 'stockCount', id: countId });
  const query = useStockCountReview(countId);
  const count = query.data;

  const [post, isPosting] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'clipboard-outline',
      title: t('counts.post.title'),
      message: t('counts.post.message', { count: groupCountLines(count.lines).differences.length }),
      confirmLabel: t('counts.post.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await actions.post(count);
    } catch (error) {
      query.refetch();
      throw error;
    }
    showSuccess(t('counts.post.done'));
    navigation.goBack();
  });

  const footer = can('manageStock') ? (
    <Button label={t('counts.post.action')} isBusy={isPosting} onPress={post} />
  ) : (
    <Banner tone="blue" icon="information-circle-outline" message={t('counts.review.needsManager')} />
  );

  return (
    <Screen
      title={t('counts.review.title')}
      subtitle={count && t('counts.numberedTitle', { number: count.number })}
      hasList
      footer={count?.status === 'draft' && footer}
    >
      <QueryContent query={query} skeletonRowCount={5}>
        {() =>
          count.status === 'discarded' ? (
            <Banner message={t('errors.draft_discarded')} />
          ) : (
            <CountDifferences count={count} onRefresh={query.refetch} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
