import { G, Path, Text as SvgText } from 'react-native-svg';

import { useLocale } from '../state/uiPorts';
import { fontFamilies } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { Size, Viewport } from './projection';
import { buildGraticule, buildScaleBar, type Graticule } from './scaleMarks';

const EDGE_MARGIN_PX = 14;
/** The top corners hold the controls of the screens that embed the map. */
const CONTROL_AREA_HEIGHT_PX = 48;
const DEGREE_LABEL_LENGTH_PX = 66;
const MAJOR_SPACING_PX = 170;

function buildGridData({ meridians, parallels }: Graticule, { width, height }: Size): string {
  return [
    ...meridians.map(({ offsetPx }) => `M${offsetPx} 0V${height}`),
    ...parallels.map(({ offsetPx }) => `M0 ${offsetPx}H${width}`),
  ].join('');
}

/** Grid lines at round degrees, and the scale bar. */
export function GraticuleLayer({ viewport }: { viewport: Viewport }) {
  const { colors } = useTheme();
  const locale = useLocale();
  const { width, height } = viewport;
  const { meridians, parallels } = buildGraticule(viewport, MAJOR_SPACING_PX, locale);
  const scaleBar = buildScaleBar(viewport, locale);
  const baselineY = height - EDGE_MARGIN_PX;
  const scaleBarX = width - EDGE_MARGIN_PX - scaleBar.lengthPx;
  const degreeLabels = [
    ...meridians
      .filter(({ offsetPx }) => offsetPx > 20 && offsetPx + DEGREE_LABEL_LENGTH_PX < scaleBarX)
      .map(({ offsetPx, label }) => ({
        label,
        transform: `translate(${offsetPx + 4} ${height - 5})`,
      })),
    ...parallels
      .filter(({ offsetPx }) => offsetPx > CONTROL_AREA_HEIGHT_PX + DEGREE_LABEL_LENGTH_PX)
      .filter(({ offsetPx }) => offsetPx < baselineY)
      .map(({ offsetPx, label }) => ({
        label,
        transform: `translate(12 ${offsetPx - 4}) rotate(-90)`,
      })),
  ];
  return (
    <G>
      <Path
        d={buildGridData(buildGraticule(viewport, MAJOR_SPACING_PX / 5, locale), viewport)}
        stroke={colors.mapGrid}
        strokeOpacity={0.35}
      />
      <Path d={buildGridData({ meridians, parallels }, viewport)} stroke={colors.mapGrid} />
      {degreeLabels.map(({ label, transform }, index) => (
        <SvgText
          key={index}
          transform={transform}
          fill={colors.neutral}
          fontFamily={fontFamilies.regular}
          fontSize={10}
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
