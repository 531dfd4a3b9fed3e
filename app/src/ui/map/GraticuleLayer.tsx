import { G, Path, Text as SvgText } from 'react-native-svg';

import { useLocale } from '../state/uiPorts';
import { fontFamilies } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { Viewport } from './projection';
import { buildGraticule, buildScaleBar } from './scaleMarks';

const EDGE_MARGIN_PX = 12;
/** The top corners hold the controls of the screens that embed the map. */
const CONTROL_AREA_HEIGHT_PX = 68;
const DEGREE_LABEL_WIDTH_PX = 64;

/** Grid lines at round degrees, and the scale bar. */
export function GraticuleLayer({ viewport }: { viewport: Viewport }) {
  const { colors } = useTheme();
  const locale = useLocale();
  const { width, height } = viewport;
  const { meridians, parallels } = buildGraticule(viewport, locale);
  const scaleBar = buildScaleBar(viewport, locale);
  const baselineY = height - EDGE_MARGIN_PX;
  const scaleBarX = width - EDGE_MARGIN_PX - scaleBar.lengthPx;
  const gridData = [
    ...meridians.map(({ offsetPx }) => `M${offsetPx} 0V${height}`),
    ...parallels.map(({ offsetPx }) => `M0 ${offsetPx}H${width}`),
  ].join('');
  const degreeLabels = [
    ...meridians
      .filter(({ offsetPx }) => offsetPx + DEGREE_LABEL_WIDTH_PX < scaleBarX)
      .map(({ offsetPx, label }) => ({ label, x: offsetPx + 5, y: baselineY })),
    ...parallels
      .filter(({ offsetPx }) => offsetPx > CONTROL_AREA_HEIGHT_PX && offsetPx < baselineY - 14)
      .map(({ offsetPx, label }) => ({ label, x: EDGE_MARGIN_PX, y: offsetPx - 5 })),
  ];
  return (
    <G>
      <Path d={gridData} stroke={colors.mapGrid} strokeWidth={1} />
      {degreeLabels.map(({ label, x, y }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y}
          fill={colors.neutral}
          fontFamily={fontFamilies.regular}
          fontSize={9}
        >
          {label}
        </SvgText>
      ))}
      <Path
        d={`M${scaleBarX} ${baselineY - 5}v5h${scaleBar.lengthPx}v-5`}
        fill="none"
        stroke={colors.neutral}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <SvgText
        x={scaleBarX + scaleBar.lengthPx / 2}
        y={baselineY - 6}
        textAnchor="middle"
        fill={colors.neutral}
        fontFamily={fontFamilies.semibold}
        fontSize={11}
      >
        {scaleBar.label}
      </SvgText>
    </G>
  );
}
