import { useMemo } from 'react';
import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import type { TrackMapProps } from '../../ports/trackMap';
import { formatClockTime } from '../format/dates';
import { useLocale } from '../state/uiPorts';
import { fontFamilies } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { layOutLabels, type LabelBox } from './labelLayout';
import type { MapScene } from './mapScene';
import { buildPathData, convertToScreen, simplifyForScale, type Viewport } from './projection';

/** With more tracks than this, only the first start and the last end show their time. */
const MAX_LABELLED_TRACK_COUNT = 3;

type SceneLayerProps = { scene: MapScene; viewport: Viewport; colors: TrackMapProps['colors'] };

export function SceneLayer({ scene, viewport, colors }: SceneLayerProps) {
  const locale = useLocale();
  // A power of two, so that a pinch simplifies the tracks a few times instead of on every frame.
  const detailScale = 2 ** Math.ceil(Math.log2(viewport.scale));
  const simplifiedTracks = useMemo(
    () =>
      scene.tracks.map((track) => ({
        ...track,
        points: simplifyForScale(track.points, detailScale),
      })),
    [scene, detailScale],
  );
  const tracks = simplifiedTracks.map((track) => ({
    ...track,
    points: track.points.map((point) => convertToScreen(point, viewport)),
  }));
  const lines = tracks.map(({ points }) => points);
  const endpoints = tracks.flatMap(({ points, startMs, endMs }) => {
    const start = points.slice(0, -1).slice(0, 1);
    return [
      ...start.map((anchor) => ({ anchor, timeMs: startMs, isStart: true })),
      ...points.slice(-1).map((anchor) => ({ anchor, timeMs: endMs, isStart: false })),
    ];
  });
  const labelRequests = endpoints
    .filter(
      (_, index) =>
        tracks.length <= MAX_LABELLED_TRACK_COUNT || index === 0 || index === endpoints.length - 1,
    )
    .map(({ anchor, timeMs }) => ({ anchor, text: formatClockTime(timeMs, locale) }));
  const pathData = lines.map(buildPathData).join('');
  const marker = scene.marker && convertToScreen(scene.marker, viewport);
  const circles = scene.circles.map(({ center, radius }) => ({
    ...convertToScreen(center, viewport),
    radiusPx: radius * viewport.scale,
  }));
  const markers = endpoints.map(({ anchor }) => anchor).concat(marker ?? []);

  return (
    <G>
      {circles.map(({ x, y, radiusPx }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={radiusPx}
          fill={colors.circle}
          fillOpacity={0.14}
          stroke={colors.circle}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      ))}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={pathData} stroke={colors.track} strokeOpacity={0.13} strokeWidth={15} />
        <Path d={pathData} stroke={colors.outline} strokeWidth={7.5} />
        <Path d={pathData} stroke={colors.track} strokeWidth={4} />
      </G>
      {endpoints.map(({ anchor, isStart }, index) => (
        <Circle
          key={index}
          cx={anchor.x}
          cy={anchor.y}
          r={isStart ? 5 : 6.5}
          fill={isStart ? colors.outline : colors.track}
          stroke={isStart ? colors.track : colors.outline}
          strokeWidth={isStart ? 3 : 2}
        />
      ))}
      {marker && (
        <G fill={colors.track}>
          <Circle cx={marker.x} cy={marker.y} r={26} fillOpacity={0.08} />
          <Circle cx={marker.x} cy={marker.y} r={17} fillOpacity={0.18} />
          <Circle cx={marker.x} cy={marker.y} r={8} stroke={colors.outline} strokeWidth={3} />
        </G>
      )}
      {layOutLabels(labelRequests, { lines, markers, circles }, viewport).map((box, index) => (
        <TimeLabel key={index} box={box} />
      ))}
    </G>
  );
}

function TimeLabel({ box: { text, ...bounds } }: { box: LabelBox }) {
  const { colors } = useTheme();
  return (
    <G>
      <Rect {...bounds} rx={bounds.height / 2} fill={colors.surface} stroke={colors.mapGrid} />
      <SvgText
        x={bounds.x + bounds.width / 2}
        y={bounds.y + 14}
        textAnchor="middle"
        fill={colors.text}
        fontFamily={fontFamilies.semibold}
        fontSize={11}
      >
        {text}
      </SvgText>
    </G>
  );
}
