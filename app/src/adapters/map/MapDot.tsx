import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { Coordinates } from '../../domain/geo';
import { convertToLatLng } from './mapGeometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type MapDotProps = {
  coordinates: Coordinates;
  diameter: number;
  fillColor: string;
  borderColor: string;
  haloColor?: string;
};

export function MapDot({ coordinates, diameter, fillColor, borderColor, haloColor }: MapDotProps) {
  const dotStyle = { width: diameter, height: diameter, backgroundColor: fillColor, borderColor };
  return (
    <Marker coordinate={convertToLatLng(coordinates)} anchor={CENTER_ANCHOR}>
      <View collapsable={false} style={styles.frame}>
        {haloColor !== undefined && <View style={[styles.halo, { backgroundColor: haloColor }]} />}
        <View style={[styles.dot, dotStyle]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  frame: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, borderRadius: 18, opacity: 0.2 },
  dot: { borderRadius: 18, borderWidth: 3 },
});
