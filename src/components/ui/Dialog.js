import { KeyboardAvoidingView, Modal, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { FormScrollView } from './FormScrollView';
import { IconCircle } from './IconCircle';
import { Column, Decoration } from './Layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOnBlur } from '../../hooks/useOnBlur';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';

/**
 * Asks before an action; it is open while it is rendered. `error` is a failed attempt's error,
 * shown here because a toast would lie behind the modal. `children` are extra fields.
 */
export function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled = false,
  isPending = false,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // A modal would stay above the next screen.
  useOnBlur(onCancel);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <FormScrollView contentContainerStyle={[styles.content, isLargeText && styles.wideContent]}>
          <View style={styles.dialog}>
            <Column gap="sm" style={styles.header}>
              <Decoration>
                <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={56} />
              </Decoration>
              <AppText role="heading" variant="heading" align="center" style={styles.line}>
                {title}
              </AppText>
              <AppText color="secondaryText" align="center" style={styles.line}>
                {message}
              </AppText>
            </Column>
            {children}
            {error && <ErrorText message={error.message} align="center" />}
            <Column gap="sm">
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isDisabled={isConfirmDisabled}
                isPending={isPending}
                onPress={onConfirm}
              />
              <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
            </Column>
          </View>
        </FormScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 56,
  },
  wideContent: { paddingHorizontal: spacing.sm },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.lg,
    padding: 20,
    borderRadius: radii.half,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { alignItems: 'center' },
  line: { alignSelf: 'stretch' },
}));
