import { View } from 'react-native';

import { layout, tones } from '../theme';
import { ProductPhoto } from './ProductPhoto';
import { Text } from './Text';
import { abbreviate } from '../utils/text';

const AVATAR_TONES = [tones.amber, tones.pink, tones.blue, tones.violet, tones.green];

/** Shows the first letters of name, in a tone that stays the same for that name. A product's photo covers them. */
export function Avatar({ name, photoId, size = 48, isRound = false }) {
  const letters = abbreviate(name);
  const tone = AVATAR_TONES[((letters.codePointAt(0) ?? 0) + name.length) % AVATAR_TONES.length];
  const shape = { width: size, height: size, borderRadius: size / (isRound ? 2 : 3) };
  return (
    <View aria-hidden style={[layout.center, shape, { backgroundColor: tone.fill }]}>
      <Text variant={size > 52 ? 'key' : 'rowTitle'} color={tone.text}>
        {letters}
      </Text>
      {photoId && <ProductPhoto photoId={photoId} style={shape} />}
    </View>
  );
}
