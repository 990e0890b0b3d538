import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';
import { useAccount } from '../hooks/useAccount';
import { useSelectedStore } from '../hooks/useSelectedStore';

const ALL_STORES = 'all';

/** Switches the selected store. It is absent for a user with one store. */
export function StorePicker({ allowsAllStores = false }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { store, storeFilter, selectStore } = useSelectedStore();
  const [isOpen, setIsOpen] = useState(false);

  if (stores.length === 1) {
    return null;
  }
  const storeOptions = stores.map(({ id, name, city }) => ({ value: id, label: name, detail: city }));
  const options = allowsAllStores
    ? [{ value: ALL_STORES, label: t('common.allStores') }, ...storeOptions]
    : storeOptions;
  const value = allowsAllStores ? (storeFilter ?? ALL_STORES) : store.id;

  return (
    <>
      <Chip
        label={
          value === ALL_STORES ? t('common.allStoresShort') : options.find((option) => option.value === value).label
        }
        icon="location-outline"
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && (
        <OptionSheet
          title={t('common.store')}
          options={options}
          value={value}
          onSelect={(selected) => selectStore(selected === ALL_STORES ? null : selected)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
