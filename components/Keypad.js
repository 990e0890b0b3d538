import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDevice } from '../hooks/useServices';
import { colors, layout, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const SHORT_SCREEN_HEIGHT = 700;

/** Calls onKey with a digit, `extraKey` (such as '00'), or 'backspace'. */
export function Keypad({ onKey, extraKey, isDisabled }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const gap = isShortScreen ? spacing.tight : spacing.inline;
  const height = isShortScreen ? sizes.touchTarget : sizes.button;

  function renderKey(key) {
    if (!key) {
      return <View key="blank" style={layout.fill} />;
    }
    const isBackspace = key === 'backspace';
    return (
      <Touchable
        key={key}
        label={isBackspace ? t('common.backspace') : key}
        isDisabled={isDisabled}
        onPress={() => {
          haptics.signalSelection();
          onKey(key);
        }}
        style={[styles.key, { height }, isDisabled && styles.disabled]}
      >
        {isBackspace ? <Icon name="backspace-outline" size={24} /> : <Text variant="key">{key}</Text>}
      </Touchable>
    );
  }

  return (
    <View style={{ gap }}>
      {[...DIGIT_ROWS, [extraKey, '0', 'backspace']].map((keys) => (
        <View key={keys[1]} style={[layout.row, { gap }]}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { ...layout.center, flex: 1, borderRadius: radii.tile, backgroundColor: colors.primaryTint },
  disabled: { opacity: 0.45 },
});
