import Activity from 'lucide-react-native/icons/activity';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { ITEM_KINDS } from '../../domain/queue';
import type { ZoneImpact } from '../../domain/zone';
import { IconTile } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { formatItemCount } from '../format/items';
import { useLocale } from '../state/uiPorts';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const EFFECTS = {
  positions: { tone: 'position', icon: MapPin, text: 'Will be deleted' },
  workouts: { tone: 'workout', icon: Activity, text: 'Will lose the route inside the zone' },
  photos: { tone: 'photo', icon: Images, text: 'Will be sent with no place' },
} as const;

export function ZoneImpactList({ impact }: { impact: ZoneImpact }) {
  const { colors } = useTheme();
  const locale = useLocale();
  return (
    <View style={[styles.list, { borderColor: colors.divider }]}>
      {ITEM_KINDS.filter((kind) => impact[kind] > 0).map((kind) => {
        const { tone, icon, text } = EFFECTS[kind];
        return (
          <ListRow
            key={kind}
            title={formatItemCount(kind, impact[kind], locale)}
            subtitle={text}
            leading={<IconTile glyph={icon} tone={tone} />}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.tiny, borderWidth: 1, borderRadius: radius.button },
});
