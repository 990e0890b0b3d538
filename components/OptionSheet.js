import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../theme';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { List } from './List';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';
import { foldText } from '../utils/text';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

/** Picks one of `{ value, label, detail? }` options and closes. A long list gets a search box. */
export function OptionSheet({ title, options, value, onSelect, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  const renderOption = (option) => (
    <Row
      key={option.value}
      title={option.label}
      subtitle={option.detail}
      role="radio"
      aria-checked={option.value === value}
      trailing={option.value === value && <Icon name="checkmark-circle" size={24} color={colors.primary} />}
      onPress={() => {
        onClose();
        onSelect(option.value);
      }}
    />
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <RowGroup>{options.map(renderOption)}</RowGroup>
      </Sheet>
    );
  }

  const foldedQuery = foldText(query.trim());
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <SearchBar value={query} onChangeText={setQuery} placeholder={t('common.search')} />
      <List
        items={options.filter(({ label, detail = '' }) => foldText(`${label} ${detail}`).includes(foldedQuery))}
        renderItem={renderOption}
        getKey={(option) => option.value}
        emptyState={<EmptyState icon="search-outline" tone="grey" title={t('states.noResults.title')} />}
      />
    </Sheet>
  );
}
