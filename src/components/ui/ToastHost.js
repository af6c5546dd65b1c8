import { View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Decoration, Row } from './Layout';
import { RowText } from './RowText';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';

const TOAST_DURATION_MS = 4000;

function Toast({ message }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function handlePress() {
    hideMessage();
    message.onPress?.();
  }

  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.sm }]}>
      <Touchable
        label={message.onPress && message.message}
        role={message.onPress ? 'button' : 'none'}
        accessibilityHint={message.description}
        onPress={handlePress}
      >
        <Row role="alert" style={styles.toast}>
          <Decoration>
            <IconCircle icon={message.iconName} tone={message.tone} size={36} />
          </Decoration>
          <RowText
            title={message.message}
            subtitle={message.description}
            numberOfLines={4}
            maxFontSizeMultiplier={1.4}
          />
          {message.onPress && <Icon name="chevronRight" color="secondaryText" />}
        </Row>
      </Touchable>
    </View>
  );
}

/** Draws the messages of `showToast`. */
export function ToastHost() {
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      position="top"
      duration={TOAST_DURATION_MS}
      animated={!isMotionReduced}
      MessageComponent={Toast}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  toast: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevatedSurface,
    boxShadow: '0 6px 20px #00000040',
  },
}));
