import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polyline, Text as SvgText } from 'react-native-svg';
import { useFormat } from '../hooks/useFormat';
import { useTheme } from '../hooks/useTheme';
import type { Position } from '../utils/flying/model';
import { chartPoints } from '../utils/flying/routeChart';
import { panel } from '../utils/theme/surfaces';
import { BOLD_FONT } from '../utils/theme/typography';

export const MAP_HEIGHT = 200;
const WIDTH = 320;
const BORDER = 40;

/** The legs and their numbered stops, drawn without any network. */
export function RouteSketch({ stops }: { stops: Position[] }) {
  const theme = useTheme();
  const { t } = useFormat();
  const points = chartPoints(stops, WIDTH - 2 * BORDER, MAP_HEIGHT - 2 * BORDER);

  // A place that is visited twice carries both its numbers.
  const places = new Map<string, number[]>();
  points.forEach(({ x, y }, index) => {
    const place = `${Math.round(x)} ${Math.round(y)}`;
    places.set(place, [...(places.get(place) ?? []), index + 1]);
  });
  const lettering = {
    fill: theme.text,
    fontFamily: BOLD_FONT,
    fontSize: 15,
    textAnchor: 'middle',
  } as const;

  return (
    <View accessible role="img" aria-label={t('route.map')} style={[styles.map, panel(theme)]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-WIDTH / 2} ${-MAP_HEIGHT / 2} ${WIDTH} ${MAP_HEIGHT}`}
      >
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={theme.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {[...places].map(([place, numbers]) => (
          <G key={place} transform={`translate(${place})`}>
            <Circle r={6} fill={theme.bg} stroke={theme.text} strokeWidth={2.5} />
            <SvgText {...lettering} y={place.includes(' -') ? -12 : 23}>
              {numbers.join(', ')}
            </SvgText>
          </G>
        ))}
        <G transform={`translate(${WIDTH / 2 - 16} ${18 - MAP_HEIGHT / 2})`}>
          <Path d="M0-10l5 12-5-3-5 3z" fill={theme.muted} />
          <SvgText {...lettering} y={17} fontSize={12}>
            N
          </SvgText>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT } });
