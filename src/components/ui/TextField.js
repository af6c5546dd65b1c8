import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Column } from './Layout';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { FIGURE_FONT_FAMILY, radii, spacing } from '../../styles/tokens';

/**
 * A labelled input for the react-hook-form field `name`, with its error or `hint` below it.
 * `parse` cleans typed text, and `isCode` draws it in large figures. Other props go to `Input`.
 */
export function TextField({
  control,
  name,
  rules,
  label,
  hint,
  isCode = false,
  parse = (text) => text,
  Input = TextInput,
  ...props
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <Column gap="sm">
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(parse(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={isCode ? 1.2 : 2}
        style={[
          styles.input,
          isCode && styles.code,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...props}
      />
      {error && <ErrorText message={error.message} />}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 16,
  },
  code: { fontFamily: FIGURE_FONT_FAMILY, fontSize: 40, letterSpacing: 6, textAlign: 'center' },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
