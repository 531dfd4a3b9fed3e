import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import type { SendLogEntry, SendLogOutcome } from '../../domain/sendLog';
import { IconTile, type IconGlyph } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import { formatClockTime } from '../format/dates';
import { joinDetails } from '../format/numbers';
import { useLocale } from '../state/uiPorts';
import type { Tone } from '../theme/tokens';
import { formatEntryMeasurements, formatEntryTitle } from './describeSendLog';

const OUTCOME_APPEARANCES: Record<SendLogOutcome, { glyph: IconGlyph; tone: Tone }> = {
  sent: { glyph: Check, tone: 'accent' },
  kept: { glyph: TriangleAlert, tone: 'warning' },
  failed: { glyph: CircleX, tone: 'danger' },
  test_passed: { glyph: PlugZap, tone: 'accent' },
  test_failed: { glyph: Unplug, tone: 'danger' },
};

export function SendLogRow({ entry }: { entry: SendLogEntry }) {
  const locale = useLocale();
  const { glyph, tone } = OUTCOME_APPEARANCES[entry.outcome];
  const isUnanswered = entry.outcome === 'kept' && entry.httpStatus === null;
  const isSuccess = tone === 'accent';
  const measurements = formatEntryMeasurements(entry, locale);
  return (
    <View accessible>
      <ListRow
        title={formatEntryTitle(entry, locale)}
        subtitle={
          isSuccess ? joinDetails([entry.message.replace(/\.$/, ''), measurements]) : entry.message
        }
        subtitleTone={isSuccess ? 'neutral' : tone}
        leading={<IconTile glyph={isUnanswered ? WifiOff : glyph} tone={tone} />}
        titleDetail={formatClockTime(entry.startedAtMs, locale)}
      >
        {!isSuccess && (
          <Text variant="detail" color="neutral">
            {measurements}
          </Text>
        )}
      </ListRow>
    </View>
  );
}
