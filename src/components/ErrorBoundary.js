import { useQueryClient } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { ServicesContext } from '../hooks/useServices';
import { createStylesHook } from '../hooks/useTheme';
import { spacing } from '../styles/tokens';

/** Reports a rendering error, and offers to mount `children` again. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  state = { hasError: false };

  componentDidCatch(error) {
    this.context.crashReporter.reportError(error);
    // The navigator hides the splash screen, and it may not have mounted yet.
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function ErrorScreen({ onRestart }) {
  const styles = useStyles();
  const queryClient = useQueryClient();

  function restartApp() {
    // Cached server data may be the cause. The session and the rack queue are stored elsewhere.
    queryClient.clear();
    onRestart();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="error"
          tone="danger"
          title="That was a miscue"
          message="Chalkup hit a problem. Your scores are safe, including racks that haven’t been sent yet."
        >
          <Button label="Restart Chalkup" icon="refresh" onPress={restartApp} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
