import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { colors } from '../theme';

export const iconFont = Ionicons.font;

export const Icon = memo(function Icon({ name, size = 20, color = colors.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
