import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { useRegisterOpenSheet } from './SheetProvider';
import { useOnBlur } from '../../hooks/useOnBlur';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';

const ANIMATION = { duration: 180 };

// VoiceOver ignores the siblings of a modal view, and the navigator is one of this view's.
function SheetContainer({ children }) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function SheetBackdrop({ animatedIndex, style, onPress }) {
  const styles = useStyles();
  // The index runs from -1, closed, to 0, open.
  const animatedStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));
  return (
    <Pressable role="button" aria-label="Close" onPress={onPress} style={style}>
      <Animated.View style={[styles.backdrop, animatedStyle]} />
    </Pressable>
  );
}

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
 * down, presses outside it or uses Android's back button, and when another screen opens. `label`
 * names it for screen readers, and `title` shows a heading. `children` render in a portal, with
 * the app's contexts but not the screen's.
 */
export function Sheet({ title, label = title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  // Null after the unmount, when the portal still shows the sheet for its closing animation.
  const onCloseRef = useRef(null);
  const closeSheet = useCallback(() => onCloseRef.current?.(), []);
  useOnBlur(closeSheet);
  useRegisterOpenSheet();

  useLayoutEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  useEffect(() => {
    const sheet = sheetRef.current;
    // A keyboard that the screen opened would cover the sheet.
    Keyboard.dismiss();
    sheet.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => {
      subscription.remove();
      // Otherwise a sheet that unmounts before its opening animation stays in the portal.
      sheet.dismiss();
    };
  }, [closeSheet]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  const renderBackdrop = useCallback(
    (props) => <SheetBackdrop {...props} onPress={closeSheet} />,
    [closeSheet],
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
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={closeSheet}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={label}
          aria-modal
          onAccessibilityEscape={closeSheet}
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
  container: { pointerEvents: 'box-none' },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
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
