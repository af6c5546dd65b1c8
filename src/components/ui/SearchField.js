import { TextInput } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';

export function SearchField({ label, value, onChange }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="search" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={1.6}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable label="Clear search" onPress={() => onChange('')} style={styles.clearButton}>
          <Icon name="close" color="secondaryText" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontSize: 16,
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.md,
  },
}));
