import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { requestConfirmation } from '../../../hooks/confirmation';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useServices';
import { useStoreActions } from '../../../hooks/useStoreActions';
import { useToast } from '../../../hooks/useToast';
import { colors, layout, radii, spacing } from '../../../theme';

export function StoreCard({ store, onEdit }) {
  const { id, name, city, code, shiftsEnabled } = store;
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { replaceStoreCode } = useStoreActions();
  const { showSuccess } = useToast();

  const [shareCode] = useAction(() => sharing.shareText(t('team.stores.code.shareText', { name, code })));

  const [confirmReplacement, isReplacing] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'refresh-outline',
      title: t('team.stores.code.replaceTitle'),
      message: t('team.stores.code.replaceMessage', { code }),
      confirmLabel: t('team.stores.code.replaceConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await replaceStoreCode(id);
      showSuccess(t('team.stores.code.replaced'));
    }
  });

  return (
    <Card style={styles.card}>
      <Row
        icon="storefront-outline"
        title={name}
        subtitle={[city, shiftsEnabled && t('team.stores.usesShifts')].filter(Boolean).join(' · ')}
        onPress={onEdit}
      />
      <View style={styles.codePanel}>
        <View accessible style={layout.fill}>
          <Text variant="caption" isSecondary>
            {t('auth.cashier.storeCode')}
          </Text>
          <Text variant="key" color={colors.primaryDark} fitsOneLine style={styles.code}>
            {code}
          </Text>
        </View>
        <IconButton
          icon="refresh-outline"
          label={t('team.stores.code.replace', { name })}
          isDisabled={isReplacing}
          onPress={confirmReplacement}
        />
        <IconButton icon="share-outline" label={t('team.stores.code.share', { name })} onPress={shareCode} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.tight },
  codePanel: { ...layout.row, padding: spacing.gap, borderRadius: radii.tile, backgroundColor: colors.primaryTint },
  code: { letterSpacing: 3 },
});
