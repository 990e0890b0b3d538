import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { radii, shadows, spacing } from '../../theme';

/** Home's cards float on a shadow, where a list's cards have a border. */
export function HomeCard({ style, ...props }) {
  return <Card style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { ...shadows.card, gap: spacing.tight, borderWidth: 0, borderRadius: radii.homeCard },
});
