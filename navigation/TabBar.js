import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CenterAction } from './CenterAction';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, sizes, spacing } from '../theme';

const ICONS_BY_TAB = { Home: 'home', Products: 'pricetags', Orders: 'bag', Stock: 'cube', More: 'grid' };

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();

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
      <CenterAction style={styles.item} />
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
});
