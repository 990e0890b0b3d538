import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../theme';

export const iconFont = Ionicons.font;

export function Icon({ name, size = 20, color = colors.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
