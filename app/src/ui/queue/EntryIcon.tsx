import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Kayak from 'lucide-react-native/icons/kayak';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import { StyleSheet } from 'react-native';

import { IconTile, type IconGlyph } from '../components/Icon';
import { PhotoImage } from '../photos/PhotoImage';
import { radius } from '../theme/tokens';
import type { QueueEntry } from './queueEntry';

const ACTIVITY_GLYPHS: Partial<Record<string, IconGlyph>> = {
  cycling: Bike,
  running: SportShoe,
  walking: Footprints,
  hiking: Mountain,
  skiing: MountainSnow,
  snowboarding: MountainSnow,
  swimming: WavesLadder,
  paddling: Kayak,
  rowing: Kayak,
  strength_training: Dumbbell,
  stretching: PersonStanding,
  yoga: PersonStanding,
};

export function EntryIcon({ entry: { kind, item } }: { entry: QueueEntry }) {
  switch (kind) {
    case 'positions':
      return <IconTile glyph={MapPin} tone="position" />;
    case 'workouts':
      return <IconTile glyph={ACTIVITY_GLYPHS[item.activityType] ?? Activity} tone="workout" />;
    case 'photos':
      return <PhotoImage photo={item} style={styles.thumbnail} />;
  }
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: radius.tile },
});
