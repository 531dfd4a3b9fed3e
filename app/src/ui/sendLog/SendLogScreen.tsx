import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hand from 'lucide-react-native/icons/hand';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pause from 'lucide-react-native/icons/pause';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Server from 'lucide-react-native/icons/server';
import Share from 'lucide-react-native/icons/share';

import { MAX_SEND_LOG_ENTRY_COUNT } from '../../domain/sendLog';
import type { ServiceContext } from '../../services/context';
import { getNextAttempt, type NextAttempt } from '../../services/sendSchedule';
import { listSendLogEntries } from '../../storage/sendLogRepository';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { DayListScreen } from '../components/DayListScreen';
import { EmptyState } from '../components/EmptyState';
import { IconTile, type IconGlyph } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { QueryFallbackScreen } from '../components/QueryFallbackScreen';
import { useNowMs } from '../state/appState';
import { useLocale, useUiPorts } from '../state/uiPorts';
import { useAction } from '../state/useAction';
import { useLiveQuery } from '../state/useLiveQuery';
import type { Tone } from '../theme/tokens';
import { buildSendLogText, describeNextAttempt } from './describeSendLog';
import { SendLogRow } from './SendLogRow';

const NEXT_ATTEMPT_APPEARANCES: Record<NextAttempt['kind'], { glyph: IconGlyph; tone: Tone }> = {
  scheduled: { glyph: Clock, tone: 'position' },
  nothing_pending: { glyph: Inbox, tone: 'neutral' },
  manual: { glyph: Hand, tone: 'neutral' },
  paused: { glyph: Pause, tone: 'neutral' },
  offline: { glyph: CloudOff, tone: 'warning' },
  no_server: { glyph: Server, tone: 'warning' },
  token_refused: { glyph: KeyRound, tone: 'danger' },
};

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
  const query = useLiveQuery(['sendLog'], loadSendLog);

  if (query.data === undefined || query.isError) {
    return <QueryFallbackScreen errorTitle="Could not load the send log" query={query} />;
  }
  const { entries, nextAttempt, loadedAtMs } = query.data;
  // An attempt that is due carries the time of the load, which can be after the last clock tick.
  const nowMs = Math.max(tickMs, loadedAtMs);
  const { title, message } = describeNextAttempt(nextAttempt, nowMs, locale);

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
        <RowGroup>
          <ListRow
            title={title}
            subtitle={message}
            leading={<IconTile {...NEXT_ATTEMPT_APPEARANCES[nextAttempt.kind]} />}
          />
        </RowGroup>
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
