import Hand from 'lucide-react-native/icons/hand';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Pause from 'lucide-react-native/icons/pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../domain/settings';
import { saveMode } from '../../services/saveSettings';
import { Card } from '../components/Card';
import { Icon, type IconGlyph } from '../components/Icon';
import { SegmentedControl, type SegmentOption } from '../components/SegmentedControl';
import { Text } from '../components/Text';
import { formatRelativeTime } from '../format/dates';
import { formatAccuracy } from '../format/distances';
import { joinDetails, NO_BREAK_SPACE } from '../format/numbers';
import { useNowMs, useStatus } from '../state/appState';
import { useLocale, useUiPorts } from '../state/uiPorts';
import { useAction } from '../state/useAction';
import { radius, spacing, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { buildSummary, type Summary } from './buildSummary';
import { SendNowButton } from './SendNowButton';

const MODE_OPTIONS: SegmentOption<Mode>[] = [
  { value: 'auto', label: 'Auto', icon: Zap },
  { value: 'manual', label: 'Manual', icon: Hand },
  { value: 'paused', label: 'Paused', icon: Pause },
];

const INDICATOR_APPEARANCES: Record<Summary['state'], { tone: Tone; glyph?: IconGlyph }> = {
  recording: { tone: 'accent' },
  paused: { tone: 'neutral', glyph: Pause },
  not_recording: { tone: 'danger', glyph: X },
};

export function SummaryCard() {
  const status = useStatus();
  const locale = useLocale();
  const { playHaptic } = useUiPorts();
  const { runAction } = useAction();
  const summary = buildSummary(status, locale);
  const { mode } = status.settings;

  function changeMode(nextMode: Mode): void {
    playHaptic('selection');
    runAction('Could not change the mode', (context) => saveMode(context, nextMode));
  }

  return (
    <Card>
      <View style={[styles.summary, mode === 'manual' && styles.twoLines]}>
        <RecordingIndicator state={summary.state} />
        <Text color="neutral" style={styles.text}>
          <Text variant="section" color={summary.state === 'not_recording' ? 'danger' : 'text'}>
            {summary.headline}
          </Text>
          {`${NO_BREAK_SPACE}· ${summary.detail}`}
        </Text>
      </View>
      <SegmentedControl
        accessibilityLabel="Mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'manual' && <SendNowButton />}
      <LastPositionLine isRecording={summary.state === 'recording'} />
    </Card>
  );
}

function RecordingIndicator({ state }: { state: Summary['state'] }) {
  const { colors, tints } = useTheme();
  const { tone, glyph } = INDICATOR_APPEARANCES[state];
  return (
    <View style={[styles.indicator, { backgroundColor: tints[tone] }]}>
      {glyph ? (
        <Icon glyph={glyph} color={tone} size={14} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      )}
    </View>
  );
}

function LastPositionLine({ isRecording }: { isRecording: boolean }) {
  const { lastFix, currentZone } = useStatus();
  const locale = useLocale();
  const nowMs = useNowMs();
  let text = isRecording ? 'Waiting for the first position' : 'No position yet';
  let glyph = isRecording ? LocateFixed : LocateOff;
  if (currentZone) {
    text = `Inside private zone “${currentZone.name}”. Positions here are not stored.`;
    glyph = ShieldCheck;
  } else if (lastFix) {
    text = joinDetails([
      `Last position ${formatRelativeTime(lastFix.timeMs, nowMs, locale)}`,
      formatAccuracy(lastFix.accuracyM, locale),
    ]);
  }
  const color = currentZone ? 'accent' : 'neutral';
  return (
    <View style={styles.lastPosition}>
      <Icon glyph={glyph} color={color} size={16} />
      <Text variant="detail" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.small },
  // Keeps "Send now" in position while the counts fall.
  twoLines: { minHeight: 46 },
  text: { flex: 1 },
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  lastPosition: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingLeft: spacing.tiny,
  },
});
