import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { layout, spacing } from '../../theme';

/** Where a problem is in the file, the value found there, and how to fix it. */
export function ProblemRow({ problem: { row, code, column, value, isRowSkipped } }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <View style={layout.row}>
        <Pill
          label={t(column ? 'import.rowAndColumn' : 'import.row', { row, column })}
          tone={isRowSkipped ? 'red' : 'amber'}
        />
      </View>
      {Boolean(value) && (
        <Text variant="rowTitle" numberOfLines={2}>
          {value}
        </Text>
      )}
      <Text isSecondary>{t([`import.problems.${code}`, 'import.problems.unknown'])}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.tight, paddingVertical: spacing.gap },
});
