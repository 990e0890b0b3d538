import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { OptionSheet } from '../../components/OptionSheet';
import { useCategories } from '../../hooks/useCatalog';
import { layout, spacing } from '../../theme';

/** The line above a product list: the category of a filter from useProductFilter, and an optional `{ label, onPress }` action. */
export function ProductListToolbar({ filter, action }) {
  const { t } = useTranslation();
  const categories = useCategories();
  const [isOpen, setIsOpen] = useState(false);
  const { category } = filter.criteria;

  if (categories.length === 0 && !action) {
    return null;
  }
  const options = [
    { value: null, label: t('products.allCategories') },
    ...categories.map((name) => ({ value: name, label: name })),
    { value: '', label: t('products.noCategory') },
  ];

  return (
    <View style={styles.toolbar}>
      {categories.length > 0 && (
        <Button
          variant="link"
          isCompact
          icon="filter"
          label={options.find(({ value }) => value === category).label}
          onPress={() => setIsOpen(true)}
          style={styles.category}
        />
      )}
      {action && <Button variant="link" isCompact {...action} style={styles.action} />}
      {isOpen && (
        <OptionSheet
          title={t('products.category')}
          options={options}
          value={category}
          onSelect={(value) => filter.updateCriteria({ category: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets already provide the space around the line.
  toolbar: { ...layout.row, marginVertical: -spacing.gap },
  category: { flexShrink: 1 },
  action: { marginLeft: 'auto' },
});
