import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '../theme';
import { RowGroup } from './RowGroup';

const TITLE_WIDTHS = ['80%', '55%', '70%', '45%'];

/** Stands in for rows while they load. */
export function Skeleton({ rowCount = 4 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.shape, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.line, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]} />
              <View style={[styles.shape, styles.line, styles.subtitle]} />
            </View>
            <View style={[styles.shape, styles.pill]} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.gap, paddingVertical: spacing.gap },
  lines: { flex: 1, gap: spacing.inline },
  shape: { borderRadius: radii.tile, backgroundColor: colors.skeleton },
  tile: { width: 44, height: 44 },
  line: { height: 11 },
  subtitle: { width: '30%' },
  pill: { width: 40, height: 20 },
});
