import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useAccount } from '../hooks/useAccount';
import { colors, layout, radii, shadows, sizes, spacing } from '../theme';

const ICONS_BY_TAB = { Home: 'home', Products: 'pricetags', Orders: 'bag', Stock: 'cube', More: 'grid' };
const ACTION_RISE = 28;

function getCenterAction(can) {
  if (can('receive') && !can('sell')) {
    return { routeName: 'Receipts', icon: 'download-outline', labelKey: 'tabs.receive' };
  }
  // The sample store is read-only, so selling starts with connecting a store.
  return { routeName: can('sell') ? 'Checkout' : 'ConnectStore', icon: 'barcode-outline', labelKey: 'tabs.sell' };
}

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const action = getCenterAction(useAccount().can);

  const tabs = state.routes.map(({ key, name }, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? colors.primary : colors.textSecondary;
    return (
      <Touchable
        key={key}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.item}
      >
        <Icon name={isSelected ? ICONS_BY_TAB[name] : `${ICONS_BY_TAB[name]}-outline`} size={24} color={color} />
        <Text variant="pill" color={color} fitsOneLine>
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    );
  });

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.inline) }]}>
      {tabs.slice(0, 2)}
      <Touchable
        onPress={() => navigation.navigate(action.routeName)}
        hitSlop={{ top: ACTION_RISE }}
        style={styles.item}
      >
        <View style={styles.action}>
          <Icon name={action.icon} size={26} color={colors.onPrimary} />
        </View>
        <Text variant="pill" isSecondary fitsOneLine>
          {t(action.labelKey)}
        </Text>
      </Touchable>
      {tabs.slice(2)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.inline,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  item: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  action: {
    ...layout.center,
    ...shadows.button,
    width: sizes.button,
    height: sizes.button,
    marginTop: -ACTION_RISE,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
