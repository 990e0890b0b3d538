import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

// The entries of a preview have no ids and never move.
const getIndexKey = (_item, index) => String(index);

/** A full-height sheet with a virtualized list of any length, under an optional note. */
export function ListSheet({ title, note, items, renderItem, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      accessory={<Button variant="link" label={t('common.done')} onPress={onClose} />}
      isFullHeight
      onClose={onClose}
    >
      <List
        items={items}
        renderItem={renderItem}
        getKey={getIndexKey}
        header={note ? <Text isSecondary>{note}</Text> : undefined}
      />
    </Sheet>
  );
}
