import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, createThemedStyles, spacing, StatusMessage, ThemeProvider } from '@/design-system';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';

function ErrorContent({ onRetry }: { onRetry: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Farro could not show this screen. Your saved meals and readings have not been changed. Check that your phone has free space."
        />
      </ScrollView>
      <Button label="Try again" onPress={onRetry} />
    </SafeAreaView>
  );
}

/** The root error boundary. It renders outside the root layout, so it uses none of its providers. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useHideSplashScreen();
  return (
    <ThemeProvider appearance="system">
      <ErrorContent onRetry={retry} />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
