import { StyleSheet, View } from 'react-native';

import { AppText } from '../src/components/ui/AppText';
import { Monogram } from '../src/components/ui/Monogram';
import { Touchable } from '../src/components/ui/Touchable';
import { spacing } from '../src/styles/tokens';

const TEST_LOGINS = [
  { name: 'Sam Carter', email: 'sam@example.com' },
  { name: 'Priya Shah', email: 'priya@example.com' },
  { name: 'Mia Wong', email: 'mia@example.com' },
  { name: 'Tom Reid', email: 'tom@example.com' },
];

function TestLoginButtons({ onCredentials, isDisabled }) {
  return (
    <View style={styles.container}>
      <AppText variant="label" color="secondaryText" align="center">
        Test logins
      </AppText>
      <View style={styles.row}>
        {TEST_LOGINS.map(({ name, email }) => (
          <Touchable
            key={email}
            label={`Sign in as ${name}`}
            isDisabled={isDisabled}
            onPress={() => onCredentials({ id_token: email })}
            style={styles.login}
          >
            <Monogram id={email} name={name} size={44} />
            <AppText variant="caption">{name.split(' ')[0]}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export const testLoginProvider = { id: 'dev', SignInButton: TestLoginButtons };

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
  login: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
