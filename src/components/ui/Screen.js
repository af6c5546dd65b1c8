import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Banner } from './Banner';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Fill, Row } from './Layout';
import { useRefreshControl } from './useRefreshControl';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStylesHook } from '../../hooks/useTheme';
import { useIsOffline } from '../../stores/networkStore';
import { spacing } from '../../styles/tokens';

// A longer title is set in smaller type, so that its words stay whole beside the header's buttons.
const MAX_TITLE_LENGTH = { regular: 24, narrow: 18 };

/**
 * A screen's frame: safe areas, the header with Back and `actions`, the offline banner, keyboard
 * avoidance, and a `footer` for the primary action. `title` is a string or an element.
 */
export function Screen({
  title,
  actions,
  footer,
  hasBackButton = true,
  hasOfflineBanner = true,
  hasFooterDivider = true,
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom };

  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <Row style={styles.header}>
          {hasBackButton && <IconButton icon="back" label="Back" onPress={navigation.goBack} />}
          <Fill>{typeof title === 'string' ? <ScreenTitle>{title}</ScreenTitle> : title}</Fill>
          <Row gap="sm">{actions}</Row>
        </Row>
        {hasOfflineBanner && isOffline && (
          <View style={styles.banner}>
            <Banner
              icon="offline"
              title="Offline – scoring paused"
              message="We’ll catch up when you’re back."
            />
          </View>
        )}
        <Fill>{children}</Fill>
        {Boolean(footer) && (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.footerFrame, hasFooterDivider && styles.footerDivider]}
            contentContainerStyle={styles.footer}
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

// As in the systems' own navigation bars, the title grows little with the text size.
function ScreenTitle({ children }) {
  const isLong = children.length > MAX_TITLE_LENGTH[useIsNarrow() ? 'narrow' : 'regular'];
  // A single word shrinks to fit beside the header's buttons, instead of breaking.
  const isSingleWord = !children.includes(' ');
  return (
    <AppText
      role="heading"
      variant={isLong ? 'bodyStrong' : 'heading'}
      numberOfLines={isSingleWord ? 1 : 3}
      adjustsFontSizeToFit={isSingleWord}
      maxFontSizeMultiplier={isLong ? 1 : 1.2}
    >
      {children}
    </AppText>
  );
}

/** A screen's scrolling body. `onRefresh` returns a promise and turns on pull to refresh. */
export function ScreenContent({ onRefresh, style, children }) {
  const styles = useStyles();
  return (
    <FormScrollView
      contentContainerStyle={[styles.content, style]}
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </FormScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  frame: { flex: 1 },
  header: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  // With large text on a small phone, the footer scrolls instead of hiding the content.
  footerFrame: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  footerDivider: { borderTopWidth: 1, borderColor: colors.border },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
