import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { pickAndQueuePhotos } from '../../services/queuePhotos';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ProgressBar } from '../components/ProgressBar';
import { useRuntime } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { useAction } from '../state/useAction';
import { useResultToast } from '../state/useResultToast';
import { spacing } from '../theme/tokens';
import { describePickReport } from './describePickReport';

/** Turns into a progress bar while the picked photos are prepared. */
export function PickPhotosButton() {
  const locale = useLocale();
  const showResultToast = useResultToast();
  const { runAction, isRunning } = useAction();
  const progress = useRuntime((state) => state.photoProgress);

  function pickPhotos(): void {
    runAction('Could not open your photos', async (context) => {
      const toast = describePickReport(await pickAndQueuePhotos(context), locale);
      if (toast !== null) {
        showResultToast(toast);
      }
    });
  }

  if (progress !== null) {
    const { completedCount, totalCount } = progress;
    return (
      <Card isFlush>
        <View style={styles.progress}>
          <ProgressBar label={`Preparing ${completedCount + 1} of ${totalCount}`} {...progress} />
        </View>
      </Card>
    );
  }
  return <Button label="Pick photos" icon={Plus} isBusy={isRunning} onPress={pickPhotos} />;
}

const styles = StyleSheet.create({
  // As tall as the button, so that the grid below does not move.
  progress: { paddingHorizontal: spacing.large, paddingTop: 7, paddingBottom: 11 },
});
