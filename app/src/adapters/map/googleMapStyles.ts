import type { MapStyleElement } from 'react-native-maps';

const HIDDEN_FEATURE_STYLES: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];

/** Google Maps has no muted map type. Apple Maps ignores these styles. */
export const GOOGLE_MAP_STYLES: Record<'light' | 'dark', MapStyleElement[]> = {
  light: [{ stylers: [{ saturation: -55 }, { lightness: 10 }] }, ...HIDDEN_FEATURE_STYLES],
  dark: [
    { elementType: 'geometry', stylers: [{ color: '#171D1A' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: '#9BA8A1' }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: '#0B0F0D' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#18281F' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: '#2C3531' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#10202B' }] },
    ...HIDDEN_FEATURE_STYLES,
  ],
};
