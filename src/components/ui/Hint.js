import { AppText } from './AppText';

/** A centred line beside an action that explains it, or says why it is disabled. */
export function Hint({ children }) {
  return (
    <AppText variant="caption" color="secondaryText" align="center">
      {children}
    </AppText>
  );
}
