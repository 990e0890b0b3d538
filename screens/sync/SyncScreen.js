import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { StatusCard } from './StatusCard';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useSyncQueue } from '../../hooks/useSyncQueue';
import { useToast } from '../../hooks/useToast';

export function SyncScreen() {
  const { t } = useTranslation();
  const { showFailure, showSuccess } = useToast();
  const queue = useSyncQueue();
  const { failedEntries, pendingEntries } = queue;
  const entries = [...failedEntries, ...pendingEntries];
  const [openEntryId, setOpenEntryId] = useState(null);
  // The sheet closes by itself when its entry is synced or discarded.
  const openEntry = entries.find(({ id }) => id === openEntryId);

  const [retry, isRetrying] = useAction(async (retriedEntries) => {
    if (await queue.retry(retriedEntries)) {
      showSuccess(t('sync.retry.done'));
    } else {
      showFailure(t('sync.retry.incomplete'));
    }
  });
  const retryAll = () => retry(entries);

  return (
    <Screen
      title={t('destinations.Sync')}
      subtitle={t('sync.subtitle')}
      hasList
      footer={
        entries.some(({ record }) => !record) && (
          <Button label={t('sync.retry.all')} icon="sync-outline" isBusy={isRetrying} onPress={retryAll} />
        )
      }
    >
      <List
        items={entries}
        header={<StatusCard failedCount={failedEntries.length} pendingCount={pendingEntries.length} />}
        renderItem={(entry) => <EntryRow entry={entry} onPress={() => setOpenEntryId(entry.id)} />}
        onRefresh={retryAll}
      />
      {openEntry && (
        <EntrySheet
          entry={openEntry}
          queue={queue}
          isRetrying={isRetrying}
          onRetry={() => retry([openEntry])}
          onClose={() => setOpenEntryId(null)}
        />
      )}
    </Screen>
  );
}
