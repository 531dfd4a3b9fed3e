import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Coordinates } from '../../domain/geo';
import { radius, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import {
  buildPathData,
  convertToScreen,
  fitViewport,
  projectSegments,
  simplifyForScale,
} from './projection';

const SIZE = { width: 52, height: 52 };
const PADDING_PX = 9;

type TrackThumbnailProps = { points: Coordinates[]; tone?: Tone };

/** The outline of one track, for a list row. */
export function TrackThumbnail({ points, tone = 'position' }: TrackThumbnailProps) {
  const { colors, tints } = useTheme();
  const screenPoints = useMemo(() => {
    const worldPoints = projectSegments([points]).flat();
    const viewport = fitViewport(worldPoints, SIZE, PADDING_PX);
    return simplifyForScale(worldPoints, viewport.scale).map((point) =>
      convertToScreen(point, viewport),
    );
  }, [points]);
  const end = screenPoints.at(-1);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tints[tone] }]}>
      {end && (
        <Svg {...SIZE}>
          <Path
            d={buildPathData(screenPoints)}
            fill="none"
            stroke={colors[tone]}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={end.x} cy={end.y} r={3} fill={colors[tone]} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { ...SIZE, borderRadius: radius.tile } });
