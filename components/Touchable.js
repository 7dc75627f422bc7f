import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed and disabled appearance. */
export default function Touchable({
  role = 'button',
  isDisabled = false,
  hasDisabledOpacity = true,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && hasDisabledOpacity && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
