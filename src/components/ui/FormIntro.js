import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { Column, Decoration } from './Layout';
import { spacing } from '../../styles/tokens';

/** The icon, question and explanation above a one-field form. */
export function FormIntro({ icon, tone, title, message }) {
  return (
    <Column gap="sm" style={styles.intro}>
      <Decoration>
        <IconCircle icon={icon} tone={tone} size={56} />
      </Decoration>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText color="secondaryText" maxFontSizeMultiplier={1.5}>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { paddingVertical: spacing.md } });
