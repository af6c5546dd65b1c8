import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it has a role, a required `label` and a pressed state. */
export function Touchable({ label, role = 'button', isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
