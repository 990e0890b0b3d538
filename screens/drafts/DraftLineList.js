import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ProductRow } from '../../components/ProductRow';
import { SearchBar } from '../../components/SearchBar';
import { useProductSearch } from '../../hooks/useCatalog';
import { getLineKey } from '../../utils/receipt';

/**
 * A draft's summary, search box and lines, newest first. While the user searches, the same list
 * shows the matching products, so that the search box scrolls with the lines and keeps its focus.
 */
export function DraftLineList({ document, entry, summary, renderLine, isSpaced, emptyNotice, onRefresh }) {
  const { t } = useTranslation();
  const matches = useProductSearch(entry.query);
  const lines = useMemo(() => [...document.lines].reverse(), [document.lines]);
  const isSearching = entry.query !== '';

  const header = (
    <>
      {!isSearching && summary}
      <SearchBar
        value={entry.query}
        onChangeText={entry.setQuery}
        placeholder={t('drafts.search')}
        submitBehavior="submit"
        onSubmitEditing={entry.submitQuery}
        onScanPress={entry.startScanning}
      />
    </>
  );

  if (isSearching) {
    return (
      <List
        header={header}
        items={matches.filter(entry.acceptsProduct)}
        renderItem={(product) => (
          <ProductRow product={product} storeId={document.storeId} onPress={entry.selectProduct} />
        )}
        onRefresh={onRefresh}
        emptyState={
          <EmptyState
            icon="search-outline"
            tone="grey"
            title={t('states.noResults.title')}
            message={t('states.noResults.message')}
          />
        }
      />
    );
  }
  return (
    <List
      header={header}
      items={lines}
      renderItem={renderLine}
      getKey={getLineKey}
      isSpaced={isSpaced}
      onRefresh={onRefresh}
      emptyState={
        <EmptyState icon="barcode-outline" {...emptyNotice}>
          <Button label={t('drafts.startScanning')} isCompact onPress={entry.startScanning} />
        </EmptyState>
      }
    />
  );
}
