import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { colors, layout, spacing } from '../../theme';

export function StoreCodeCard({ storeCode, isCompact, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} label={t('auth.cashier.changeCode')} style={[styles.card, isCompact && styles.compact]}>
      {!isCompact && <IconTile icon="storefront-outline" />}
      <View style={[layout.fill, isCompact && layout.row]}>
        <Text variant="caption" isSecondary>
          {t('auth.cashier.storeCode')}
        </Text>
        <Text variant="button" style={styles.code}>
          {storeCode}
        </Text>
      </View>
      <Text variant="chip" color={colors.primaryDark}>
        {t('auth.cashier.change')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, gap: spacing.gap },
  compact: { paddingVertical: 10 },
  code: { letterSpacing: 3 },
});
