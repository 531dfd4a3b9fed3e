import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { SERVER_ISSUE_CODES } from '../../domain/issues';
import type { Status } from '../../services/loadStatus';
import { IconTile, type IconGlyph } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { formatRelativeTime } from '../format/dates';
import { joinDetails } from '../format/numbers';
import { useAppNavigation } from '../navigation/routes';
import { useNowMs, useRuntime, useStatus } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import type { Tone } from '../theme/tokens';
import { formatSendProgress } from './formatSendProgress';

/** The check mark appears only while nothing is known to block the next send. */
function getAppearance({ settings, isOnline, issues }: Status): { glyph: IconGlyph; tone: Tone } {
  if (settings.serverUrl === null || !isOnline) {
    return { glyph: CloudOff, tone: 'neutral' };
  }
  if (issues.some(({ code }) => SERVER_ISSUE_CODES.includes(code))) {
    return { glyph: CloudAlert, tone: 'warning' };
  }
  return settings.lastSendAtMs === null
    ? { glyph: CloudUpload, tone: 'neutral' }
    : { glyph: CircleCheck, tone: 'accent' };
}

export function LastSendRow() {
  const status = useStatus();
  const locale = useLocale();
  const nowMs = useNowMs();
  const navigation = useAppNavigation();
  const { mode, serverUrl, lastSendAtMs } = status.settings;
  // Manual mode shows the progress under its button.
  const progress = useRuntime((state) => (mode === 'manual' ? null : state.sendProgress));
  const title =
    lastSendAtMs === null
      ? 'Nothing sent yet'
      : `Last sent ${formatRelativeTime(lastSendAtMs, nowMs, locale)}`;
  const appearance = progress
    ? { glyph: CloudUpload, tone: 'position' as const }
    : getAppearance(status);
  return (
    <ListRow
      title={progress ? formatSendProgress(progress, locale) : title}
      subtitle={joinDetails([serverUrl && new URL(serverUrl).host, 'Send log'])}
      leading={<IconTile {...appearance} />}
      hasChevron
      onPress={() => navigation.navigate('SendLog')}
    />
  );
}
