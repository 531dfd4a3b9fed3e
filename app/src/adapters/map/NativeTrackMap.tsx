import { Fragment, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Polyline, type MapViewProps } from 'react-native-maps';

import type { TrackPoint } from '../../domain/geo';
import type { TrackMapProps } from '../../ports/trackMap';
import { GOOGLE_MAP_STYLES } from './googleMapStyles';
import { MapDot } from './MapDot';
import { calculateFittedRegion, convertToLatLng, splitAtAntimeridian } from './mapGeometry';

/** Appended to a `#RRGGBB` colour. */
const CIRCLE_FILL_ALPHA = '24';

/** The map gets no access to the user's location and loads only the base tiles. */
const BASE_MAP_PROPS: MapViewProps = {
  mapType: 'mutedStandard',
  showsUserLocation: false,
  showsMyLocationButton: false,
  showsTraffic: false,
  showsPointsOfInterests: false,
  showsBuildings: false,
  showsIndoors: false,
  // Android's toolbar passes a marker's coordinates to the Google Maps app.
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  pitchEnabled: false,
  rotateEnabled: false,
};

/** Apple Maps on iOS. Google Maps on Android, where mounting it without an API key crashes. */
export function NativeTrackMap({
  segments,
  marker,
  circles,
  colors,
  isDark,
  isInteractive = false,
  accessibilityLabel,
}: TrackMapProps) {
  const region = useMemo(
    () => calculateFittedRegion({ segments, marker, circles }),
    [segments, marker, circles],
  );
  const colorScheme = isDark ? 'dark' : 'light';
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.filling, { pointerEvents: isInteractive ? 'auto' : 'none' }]}
    >
      <MapView
        // The colour scheme on Android and the initial region are read only when the map mounts.
        key={`${colorScheme}-${region === undefined}`}
        {...BASE_MAP_PROPS}
        style={styles.filling}
        userInterfaceStyle={colorScheme}
        customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
        initialRegion={region}
        // A new position must not move a map that the user has panned.
        region={isInteractive ? undefined : region}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
      >
        {circles?.map((circle, index) => (
          <Circle
            key={index}
            center={convertToLatLng(circle)}
            radius={circle.radiusM}
            fillColor={colors.circle + CIRCLE_FILL_ALPHA}
            strokeColor={colors.circle}
            strokeWidth={1.5}
          />
        ))}
        {segments.map((segment, index) => (
          <TrackSegment key={index} segment={segment} colors={colors} />
        ))}
        {marker && (
          <MapDot
            coordinates={marker}
            diameter={20}
            fillColor={colors.track}
            borderColor={colors.outline}
            haloColor={colors.track}
          />
        )}
      </MapView>
    </View>
  );
}

type TrackSegmentProps = { segment: TrackPoint[]; colors: TrackMapProps['colors'] };

function TrackSegment({ segment, colors: { track, outline } }: TrackSegmentProps) {
  const lines = useMemo(
    () =>
      splitAtAntimeridian(segment)
        .filter((line) => line.length > 1)
        .map((line) => line.map(convertToLatLng)),
    [segment],
  );
  const start = segment.length > 1 ? segment[0] : undefined;
  const end = segment.at(-1);
  return (
    <>
      {lines.map((line, index) => (
        <Fragment key={index}>
          <Polyline coordinates={line} strokeColor={outline} strokeWidth={7} zIndex={1} />
          <Polyline coordinates={line} strokeColor={track} strokeWidth={4} zIndex={2} />
        </Fragment>
      ))}
      {start && (
        <MapDot coordinates={start} diameter={14} fillColor={outline} borderColor={track} />
      )}
      {end && <MapDot coordinates={end} diameter={16} fillColor={track} borderColor={outline} />}
    </>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });
