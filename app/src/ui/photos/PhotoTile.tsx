import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, StyleSheet, View } from 'react-native';

import { getPhotoCoordinates, type ItemState, type Photo } from '../../domain/queue';
import { Icon, type IconGlyph } from '../components/Icon';
import { ITEM_STATE_APPEARANCES } from '../components/StateBadge';
import { Text } from '../components/Text';
import { formatPhotoTime } from '../format/items';
import { useAppNavigation } from '../navigation/routes';
import { useNowMs } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { FLOATING_SHADOW, LIGHT_THEME, PRESSED_OPACITY, radius, spacing } from '../theme/tokens';
import { PhotoImage } from './PhotoImage';

const OVERLAY_INSET = 6;

/** A picture looks the same in both themes, and the dark theme's pale tones vanish against a sky. */
const OVERLAY_COLORS = LIGHT_THEME.colors;

const STATE_GLYPHS: Record<ItemState, IconGlyph> = {
  pending: Clock,
  sending: CloudUpload,
  sent: Check,
  failed: TriangleAlert,
};

export function PhotoTile({ photo }: { photo: Photo }) {
  const navigation = useAppNavigation();
  const time = formatPhotoTime(photo, useNowMs(), useLocale());
  const { label, tone } = ITEM_STATE_APPEARANCES[photo.state];
  const hasCoordinates = getPhotoCoordinates(photo) !== null;
  return (
    <Pressable
      role="button"
      aria-label={`Photo, ${time}, ${label}${hasCoordinates ? '' : ', no place'}`}
      onPress={() => navigation.navigate('Photo', { id: photo.id })}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <PhotoImage photo={photo} style={styles.image} />
      <View style={[styles.stateMark, { backgroundColor: OVERLAY_COLORS[tone] }]}>
        <Icon glyph={STATE_GLYPHS[photo.state]} color="onToast" size={14} />
      </View>
      {!hasCoordinates && (
        <View style={styles.note}>
          <Icon glyph={MapPinOff} color="onToast" size={12} />
          <Text
            variant="caption"
            color="onToast"
            maxFontSizeMultiplier={1.5}
            style={styles.noteText}
          >
            no place
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  image: { aspectRatio: 1, borderRadius: radius.button },
  stateMark: {
    position: 'absolute',
    top: OVERLAY_INSET,
    right: OVERLAY_INSET,
    padding: 4,
    borderWidth: 1.5,
    borderColor: OVERLAY_COLORS.surface,
    borderRadius: radius.pill,
    boxShadow: FLOATING_SHADOW,
  },
  note: {
    position: 'absolute',
    left: OVERLAY_INSET,
    bottom: OVERLAY_INSET,
    maxWidth: '88%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 7,
    paddingVertical: spacing.tiny,
    borderRadius: radius.tile,
    backgroundColor: OVERLAY_COLORS.toast,
  },
  noteText: { flexShrink: 1 },
});
