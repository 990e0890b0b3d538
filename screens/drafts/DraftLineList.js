import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { ProductRow } from '../../components/ProductRow';
import { SearchBar } from '../../components/SearchBar';
import { useProductSearch } from '../../hooks/useCatalog';
import { spacing } from '../../theme';
import { getLineKey } from '../../utils/receipt';

// Beyond this scroll offset the search box and its scan button are out of view.
const FLOATING_SCAN_OFFSET = 320;

/**
 * A draft's summary, search box and lines, newest first. While the user searches, the same list
 * shows the matching products, so that the search box scrolls with the lines and keeps its focus.
 */
export function DraftLineList({ document, entry, summary, renderLine, isSpaced, emptyNotice, onRefresh }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [isScrolledDown, setIsScrolledDown] = useState(false);
  const isSearching = entry.query !== '';
  const matches = useProductSearch(isSearching ? entry.query : null);
  const lines = useMemo(() => [...document.lines].reverse(), [document.lines]);

  // Searching hides the summary, which would move the search box out of a scrolled list.
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [isSearching]);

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

  const getSearchProps = () => ({
    items: matches.filter(entry.acceptsProduct),
    renderItem: (product) => <ProductRow product={product} storeId={document.storeId} onPress={entry.selectProduct} />,
    emptyState: (
      <EmptyState
        icon="search-outline"
        tone="grey"
        title={t('states.noResults.title')}
        message={t('states.noResults.message')}
      />
    ),
  });

  const getLineProps = () => ({
    items: lines,
    renderItem: renderLine,
    getKey: getLineKey,
    isSpaced,
    emptyState: (
      <EmptyState icon="barcode-outline" {...emptyNotice}>
        <Button label={t('drafts.startScanning')} isCompact onPress={entry.startScanning} />
      </EmptyState>
    ),
  });

  return (
    <>
      <List
        ref={listRef}
        header={header}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) => setIsScrolledDown(nativeEvent.contentOffset.y > FLOATING_SCAN_OFFSET)}
        {...(isSearching ? getSearchProps() : getLineProps())}
      />
      {isScrolledDown && !isSearching && (
        <View style={styles.floatingButton}>
          <IconButton
            icon="scan-outline"
            variant="primary"
            label={t('drafts.continueScanning')}
            onPress={entry.startScanning}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  floatingButton: { position: 'absolute', right: spacing.screen, bottom: spacing.gap },
});
