import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { spacing } from '../../styles/tokens';

/** Says why there is nothing to show. `children` are the buttons for what to do next. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <Card style={styles.card}>
      <Column gap="sm" style={styles.text}>
        <IconCircle icon={icon} tone={tone} size={56} />
        <AppText variant="heading" align="center" style={styles.line}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="secondaryText" align="center" style={styles.line}>
            {message}
          </AppText>
        )}
      </Column>
      {Boolean(children) && <Column gap="sm">{children}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingHorizontal: 20, paddingVertical: spacing.xl },
  line: { alignSelf: 'stretch' },
  text: { alignItems: 'center' },
});
