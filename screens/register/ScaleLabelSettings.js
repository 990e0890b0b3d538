import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScaleLabelSheet } from './ScaleLabelSheet';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

// The EAN-13 prefixes that are reserved for use inside a shop.
const PREFIXES = ['20', '21', '22', '23', '24', '25', '26', '27', '28', '29'];
const ICONS_BY_CONTENT = { weight: 'scale-outline', price: 'pricetag-outline' };

/** Edits an array of `{ prefix, content }`, in which each prefix occurs once. */
export function ScaleLabelSettings({ value: labels, onChange }) {
  const { t } = useTranslation();
  const [editedLabel, setEditedLabel] = useState(null);

  const otherLabels = labels.filter((label) => label !== editedLabel);
  const freePrefixes = PREFIXES.filter((prefix) => !otherLabels.some((label) => label.prefix === prefix));
  const saveLabel = (label) => onChange([...otherLabels, label].sort((first, second) => first.prefix - second.prefix));

  return (
    <>
      <RowGroup title={t('register.scale.title')}>
        <Text variant="caption" isSecondary style={styles.explanation}>
          {t('register.scale.explanation')}
        </Text>
        {labels.map((label) => (
          <Row
            key={label.prefix}
            icon={ICONS_BY_CONTENT[label.content]}
            tone="blue"
            title={t('register.scale.startsWith', { prefix: label.prefix })}
            subtitle={t(`register.scale.carries.${label.content}`)}
            onPress={() => setEditedLabel(label)}
          />
        ))}
        {labels.length < PREFIXES.length && (
          <Row
            icon="add"
            title={t('register.scale.add')}
            onPress={() => setEditedLabel({ prefix: freePrefixes[0], content: 'weight' })}
          />
        )}
      </RowGroup>
      {editedLabel && (
        <ScaleLabelSheet
          initialLabel={editedLabel}
          prefixes={freePrefixes}
          onSubmit={saveLabel}
          onRemove={labels.includes(editedLabel) ? () => onChange(otherLabels) : undefined}
          onClose={() => setEditedLabel(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingVertical: spacing.gap },
});
