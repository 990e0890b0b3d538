import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { SampleBadge } from './SampleBadge';
import { Text } from './Text';

/**
 * A pushed screen has a back button and a centered title; a tab or first screen has a large title.
 * A screen about the user, not the store, turns off `showsStoreData`, so that it is never labelled as a sample.
 */
export function Header({ title, subtitle, actions, showsStoreData = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState((state) => state.type === 'stack' && state.routes[0].key !== route.key);

  return (
    <View style={styles.header}>
      {isPushed && <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />}
      <View style={[layout.fill, isPushed ? styles.centered : styles.leading]}>
        <Text variant={isPushed ? 'heading' : 'title'} role="heading" fitsOneLine style={styles.text}>
          {title}
        </Text>
        <View style={[layout.row, styles.text]}>
          {Boolean(subtitle) && (
            <Text variant="caption" isSecondary numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          {showsStoreData && <SampleBadge />}
        </View>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.row, minHeight: 68, paddingHorizontal: spacing.screen, paddingVertical: spacing.inline },
  centered: { alignItems: 'center' },
  leading: { alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
  actions: { ...layout.row, justifyContent: 'flex-end', minWidth: sizes.touchTarget, maxWidth: '52%' },
});
