import { AppText } from './AppText';

/**
 * A centred line beside an action that explains it, or says why it is disabled. Its growth is
 * limited, because in a footer it takes its height from the screen's content.
 */
export function Hint({ children }) {
  return (
    <AppText variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.5}>
      {children}
    </AppText>
  );
}
