import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it has a role and shows that it is pressed. Without `label`, its text is read out. */
export function Touchable({ label, role = 'button', isDisabled = false, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
