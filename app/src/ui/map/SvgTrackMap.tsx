import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import type { TrackMapProps } from '../../ports/trackMap';
import { IconButton } from '../components/IconButton';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { GraticuleLayer } from './GraticuleLayer';
import { buildMapScene, type MapScene } from './mapScene';
import { fitViewport, type Size } from './projection';
import { SceneLayer } from './SceneLayer';
import { useMapCamera } from './useMapCamera';

const FIT_PADDING_PX = 48;
const ZOOM_BUTTON_FACTOR = 2;

/** A map without tiles: it makes no network request and needs no API key. */
export function SvgTrackMap({ segments, marker, circles, ...displayProps }: TrackMapProps) {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const scene = useMemo(
    () => buildMapScene({ segments, marker, circles }),
    [segments, marker, circles],
  );
  const isDrawable = size.width > 0 && size.height > 0 && scene.extentPoints.length > 0;
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[styles.map, { backgroundColor: colors.mapGround }]}
    >
      <View
        accessible
        role="img"
        aria-label={displayProps.accessibilityLabel}
        style={StyleSheet.absoluteFill}
      />
      {isDrawable && <MapCanvas {...displayProps} scene={scene} size={size} />}
    </View>
  );
}

type MapCanvasProps = Pick<TrackMapProps, 'colors' | 'isInteractive'> & {
  scene: MapScene;
  size: Size;
};

function MapCanvas({ scene, size, colors, isInteractive = false }: MapCanvasProps) {
  const fittedViewport = useMemo(
    () => fitViewport(scene.extentPoints, size, FIT_PADDING_PX),
    [scene, size],
  );
  const { viewport, gesture, isFitted, zoomCamera, resetCamera } = useMapCamera(fittedViewport);
  const drawing = (
    <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        <GraticuleLayer viewport={viewport} />
        <SceneLayer scene={scene} viewport={viewport} colors={colors} />
      </Svg>
    </View>
  );
  if (!isInteractive) {
    return drawing;
  }
  return (
    <>
      <GestureDetector gesture={gesture}>{drawing}</GestureDetector>
      <View style={styles.controls}>
        <IconButton
          glyph={Plus}
          accessibilityLabel="Zoom in"
          isFloating
          onPress={() => zoomCamera(ZOOM_BUTTON_FACTOR)}
        />
        <IconButton
          glyph={Minus}
          accessibilityLabel="Zoom out"
          isFloating
          onPress={() => zoomCamera(1 / ZOOM_BUTTON_FACTOR)}
        />
        {!isFitted && (
          <IconButton
            glyph={Scan}
            accessibilityLabel="Show everything"
            isFloating
            onPress={resetCamera}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', top: spacing.small, right: spacing.small },
});
