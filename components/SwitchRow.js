import { Switch, View } from 'react-native';

import { colors } from '../theme';
import { Row } from './Row';

/** The whole row toggles, so the touch target is larger than the switch. */
export function SwitchRow({ title, value, onChange, ...props }) {
  return (
    <Row
      {...props}
      title={title}
      label={title}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            thumbColor={colors.card}
            activeThumbColor={colors.card}
            trackColor={{ true: colors.primary, false: colors.inputBorder }}
          />
        </View>
      }
    />
  );
}
