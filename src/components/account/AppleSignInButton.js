import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../styles/tokens';

/** The system's own button, which supplies Apple's logo, title and accessibility label. */
export function AppleSignInButton({ isDisabled, onPress }) {
  const { isDark } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={radii.button}
      onPress={() => !isDisabled && onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ button: { height: 52 }, disabled: { opacity: 0.7 } });
