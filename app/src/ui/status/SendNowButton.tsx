import Send from 'lucide-react-native/icons/send';

import { countAllInState } from '../../domain/queue';
import { sendNow } from '../../services/sendNow';
import { Button } from '../components/Button';
import { ProgressBar } from '../components/ProgressBar';
import { useRuntime, useStatus } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { useAction } from '../state/useAction';
import { formatSendProgress } from './formatSendProgress';
import { useSendResultToast } from './useSendResultToast';

export function SendNowButton() {
  const { counts } = useStatus();
  const locale = useLocale();
  const progress = useRuntime((state) => state.sendProgress);
  const { runAction, isRunning } = useAction();
  const showSendResult = useSendResultToast();
  // A send skips failed items; their Issue offers the retry.
  const sendableCount = countAllInState(counts, 'pending') + countAllInState(counts, 'sending');
  return (
    <>
      <Button
        label="Send now"
        icon={Send}
        isDisabled={sendableCount === 0}
        isBusy={isRunning || progress !== null}
        onPress={() =>
          runAction('Could not send', async (context) => showSendResult(await sendNow(context)))
        }
      />
      {progress && <ProgressBar label={formatSendProgress(progress, locale)} {...progress} />}
    </>
  );
}
