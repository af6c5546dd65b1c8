import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';

const ANIMATION = { duration: 180 };

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet that is open while it is rendered. It calls `onClose` when the player drags it
 * down, presses outside it or uses Android's back button. `label` names it for screen readers,
 * and `title` shows a heading.
 */
export function Sheet({ title, label = title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    // A keyboard that the screen opened would cover the sheet.
    Keyboard.dismiss();
    sheetRef.current.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current.dismiss();
      return true;
    });
    return () => {
      isMountedRef.current = false;
      subscription.remove();
    };
  }, []);

  const renderBackdrop = useCallback(
    ({ style }) => (
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => sheetRef.current?.dismiss()}
        style={[style, styles.backdrop]}
      />
    ),
    [styles],
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      // As one accessible element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + spacing.xl}
      animationConfigs={ANIMATION}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The library also reports the closing animation that follows an unmount.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={label}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {Boolean(title) && (
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
