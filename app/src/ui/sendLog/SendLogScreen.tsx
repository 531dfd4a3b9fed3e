import Clock from 'lucide-react-native/icons/clock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';

import { MAX_SEND_LOG_ENTRY_COUNT } from '../../domain/sendLog';
import type { ServiceContext } from '../../services/context';
import { getNextAttempt } from '../../services/sendSchedule';
import { listSendLogEntries } from '../../storage/sendLogRepository';
import { Button } from '../components/Button';
import { DayListScreen } from '../components/DayListScreen';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useNowMs } from '../state/appState';
import { useLocale, useUiPorts } from '../state/uiPorts';
import { useAction } from '../state/useAction';
import { useLiveQuery } from '../state/useLiveQuery';
import { buildSendLogText, describeNextAttempt } from './describeSendLog';
import { SendLogRow } from './SendLogRow';

async function loadSendLog(context: ServiceContext) {
  return {
    entries: await listSendLogEntries(context.database),
    nextAttempt: await getNextAttempt(context),
    loadedAtMs: context.clock.getNowMs(),
  };
}

export function SendLogScreen() {
  const locale = useLocale();
  const tickMs = useNowMs();
  const { shareText } = useUiPorts();
  const { runAction } = useAction();
  const { data, isError, reload } = useLiveQuery(['sendLog'], loadSendLog);

  if (data === undefined || isError) {
    return (
      <Screen>
        {isError && <ErrorState title="Could not load the send log" onRetry={reload} />}
      </Screen>
    );
  }
  const { entries, nextAttempt } = data;
  // An attempt that is due carries the time of the load, which can be after the last clock tick.
  const nowMs = Math.max(tickMs, data.loadedAtMs);

  function shareLog(): void {
    runAction('Could not share the log', () =>
      shareText(buildSendLogText(entries, nextAttempt, nowMs, locale)),
    );
  }

  return (
    <DayListScreen
      items={entries}
      keyExtractor={(entry) => String(entry.id)}
      getTimeMs={(entry) => entry.startedAtMs}
      renderRow={(entry) => <SendLogRow entry={entry} />}
      header={
        <Notice
          icon={Clock}
          tone={nextAttempt.kind === 'token_refused' ? 'danger' : 'neutral'}
          {...describeNextAttempt(nextAttempt, nowMs, locale)}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon={ScrollText}
          title="No requests yet"
          message={`The last ${MAX_SEND_LOG_ENTRY_COUNT} requests to your server appear here, each with its outcome.`}
        />
      }
      footer={
        entries.length > 0 && (
          <Button label="Share as text" icon={Share} variant="tinted" onPress={shareLog} />
        )
      }
    />
  );
}
