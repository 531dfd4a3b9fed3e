import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Coordinates, TrackPoint } from '../../domain/geo';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Icon, IconTile } from '../components/Icon';
import { Text } from '../components/Text';
import { useLocationPermissionFlow } from '../components/useLocationPermissionFlow';
import { formatCoordinates } from '../format/distances';
import { ThemedMap } from '../map/ThemedMap';
import { useLocale } from '../state/uiPorts';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { ZoneCenter } from './useZoneCenter';

const MAP_HEIGHT = 232;
const CAPTION_MIN_HEIGHT = 44;
const NO_SEGMENTS: TrackPoint[][] = [];

type ZoneMapCardProps = { center: ZoneCenter; radiusM: number; onRetry: () => void };

export function ZoneMapCard({ center, radiusM, onRetry }: ZoneMapCardProps) {
  const { colors } = useTheme();
  const { startLocationFlow, locationSheet } = useLocationPermissionFlow();
  return (
    <Card isFlush>
      {center.state === 'located' && <ZoneMap center={center.coordinates} radiusM={radiusM} />}
      {center.state === 'locating' && (
        <LocationPrompt
          icon={<ActivityIndicator aria-hidden size="large" color={colors.accent} />}
          title="Finding your location…"
          message="The zone goes around this spot."
        />
      )}
      {center.state === 'no_permission' && (
        <LocationPrompt
          icon={<IconTile glyph={MapPinOff} tone="warning" isLarge />}
          title="Precise location needed"
          message="Allow it to place the zone where you are, or start from a position in the Queue."
        >
          <Button label="Allow location" variant="tinted" isCompact onPress={startLocationFlow} />
        </LocationPrompt>
      )}
      {center.state === 'no_fix' && (
        <LocationPrompt
          icon={<IconTile glyph={LocateOff} tone="warning" isLarge />}
          title="Could not find your location"
          message="Try near a window or outdoors, or start from a position in the Queue."
        >
          <Button label="Try again" variant="tinted" isCompact onPress={onRetry} />
        </LocationPrompt>
      )}
      {locationSheet}
    </Card>
  );
}

function ZoneMap({ center, radiusM }: { center: Coordinates; radiusM: number }) {
  const locale = useLocale();
  const circles = useMemo(() => [{ lat: center.lat, lon: center.lon, radiusM }], [center, radiusM]);
  return (
    <>
      <ThemedMap
        segments={NO_SEGMENTS}
        circles={circles}
        marker={center}
        tone="accent"
        height={MAP_HEIGHT}
        accessibilityLabel={`Map of the zone, with a radius of ${radiusM} metres`}
      />
      <View style={styles.caption}>
        <Icon glyph={MapPin} size={16} />
        <Text variant="detail" color="neutral" isTabular style={styles.coordinates}>
          {formatCoordinates(center, locale)}
        </Text>
      </View>
    </>
  );
}

type LocationPromptProps = {
  icon: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
};

/** As tall as the map that replaces it. */
function LocationPrompt({ icon, title, message, children }: LocationPromptProps) {
  return (
    <View aria-live="polite" style={styles.prompt}>
      {icon}
      <Text variant="section" isCentered style={styles.promptTitle}>
        {title}
      </Text>
      <Text color="neutral" isCentered>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    minHeight: CAPTION_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.large,
  },
  coordinates: { flex: 1 },
  prompt: {
    minHeight: MAP_HEIGHT + CAPTION_MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.xLarge,
  },
  promptTitle: { marginTop: spacing.tiny },
});
