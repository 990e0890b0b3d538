import { View } from 'react-native';

import { layout, tones } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'violet', size = 44, isRound = false }) {
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.36) };
  return (
    <View style={[layout.center, shape, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={size * 0.48} color={tones[tone].text} />
    </View>
  );
}
