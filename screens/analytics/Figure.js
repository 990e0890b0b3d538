import { View } from 'react-native';

import { Text } from '../../components/Text';
import { layout } from '../../theme';

/** A label above its value, sharing a row equally with its siblings. */
export function Figure({ label, value, align }) {
  return (
    <View accessible style={layout.fill}>
      <Text variant="caption" isSecondary align={align}>
        {label}
      </Text>
      <Text variant="button" align={align} fitsOneLine>
        {value}
      </Text>
    </View>
  );
}
