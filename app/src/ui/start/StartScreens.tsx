import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { NewerDatabaseError } from '../../storage/migrateDatabase';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

function StartFrame({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView style={styles.frame}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

/** Lies under the system's splash screen, and shows while a retry opens the database. */
export function SplashScreen() {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label="Opening Trip Recorder" style={styles.splash}>
      <View style={[styles.mark, { backgroundColor: colors.accent }]}>
        <Icon glyph={Navigation} color="onTone" size={44} />
      </View>
      <Text variant="heading">Trip Recorder</Text>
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
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.large },
  mark: { padding: spacing.xLarge, borderRadius: radius.sheet },
});
