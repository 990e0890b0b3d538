import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { requestConfirmation } from '../hooks/confirmation';
import { useAccount } from '../hooks/useAccount';
import { useConnectionPrompt } from '../screens/connection/useConnectionPrompt';
import { colors, layout, radii, shadows, sizes } from '../theme';

const ACTION_RISE = 28;
const SELL = { routeName: 'Checkout', icon: 'barcode-outline', labelKey: 'tabs.sell' };
const RECEIVE = { routeName: 'Receipts', icon: 'download-outline', labelKey: 'tabs.receive' };

/** The raised button of the tab bar, which starts the role's main job. */
export function CenterAction({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can, membership } = useAccount();
  const { status, takeStep } = useConnectionPrompt();
  const { routeName, icon, labelKey } = can('receive') && !can('sell') ? RECEIVE : SELL;

  async function explainSample() {
    const isConfirmed = await requestConfirmation({
      icon,
      title: t('connection.sell.title'),
      message: t('connection.sell.message'),
      confirmLabel: t(`connection.banner.${status}.action`),
      cancelLabel: t('connection.sell.cancel'),
    });
    if (isConfirmed) {
      takeStep();
    }
  }

  return (
    <Touchable
      onPress={membership ? () => navigation.navigate(routeName) : explainSample}
      hitSlop={{ top: ACTION_RISE }}
      style={style}
    >
      <View style={styles.circle}>
        <Icon name={icon} size={26} color={colors.onPrimary} />
      </View>
      <Text variant="pill" isSecondary fitsOneLine>
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    ...layout.center,
    ...shadows.button,
    width: sizes.button,
    height: sizes.button,
    marginTop: -ACTION_RISE,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
