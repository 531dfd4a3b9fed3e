import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { NewerDatabaseError } from '../../storage/migrateDatabase';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

function StartFrame({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView style={styles.frame}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

/** Repeats the system's splash screen, which is gone by the time a retry opens the database. */
export function SplashScreen() {
  const { isDark } = useTheme();
  return (
    <View accessible role="progressbar" aria-label="Opening Trip Recorder" style={styles.splash}>
      <Image
        source={
          isDark
            ? require('../../../assets/splash-dark.png')
            : require('../../../assets/splash-light.png')
        }
        alt=""
        style={styles.splashImage}
      />
    </View>
  );
}

export function StartFailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <StartFrame>
      {error instanceof NewerDatabaseError ? (
        <EmptyState
          icon={CircleArrowUp}
          tone="warning"
          title="Update Trip Recorder"
          message="Your data was saved by a newer version of the app. Nothing was deleted, but nothing is recorded or sent until you install that version again."
        />
      ) : (
        <ErrorState
          title="Could not open your data"
          message="Nothing was deleted, but nothing is recorded or sent until it opens. If this keeps happening, free up some storage and restart the phone."
          onRetry={onRetry}
        />
      )}
    </StartFrame>
  );
}

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <StartFrame>
      <ErrorState
        title="This screen stopped working"
        message="Your data is safe. Recording and sending do not depend on this screen."
        onRetry={() => resetErrorBoundary()}
      />
    </StartFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.large },
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  splashImage: { width: 176, height: 176 },
});
