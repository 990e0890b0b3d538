import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import { Button } from './Button';
import { Decoration } from './Decoration';
import { EmptyState } from './EmptyState';
import { Footer } from './Footer';

/** Fills the screen after a crash. It uses neither navigation nor the workspace, which may be what failed. */
export function CrashNotice({ onRestart }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <StatusBar style="dark" />
      <Decoration />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="construct-outline" title={t('sync.crash.title')} message={t('sync.crash.message')} />
      </ScrollView>
      <Footer>
        <Button label={t('sync.crash.restart')} icon="refresh-outline" onPress={onRestart} />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.screen },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.screen },
});
