import type { MapData, MapPaths, Town } from '@mendshift/contract/places';
import { memo, useId, type ReactNode } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useTheme } from '@/theme';
import type { MapScene } from '../helpers/pins';
import { pixelsPerMile, toPixel, type Viewport } from '../helpers/viewport';

function trace(paths: MapPaths, view: Viewport): string {
  const at = ([lng, lat]: [number, number]): string => {
    const { x, y } = toPixel(view, { lat, lng });
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return paths.map((path) => `M${path.map(at).join('L')}`).join('');
}

/** There are no street maps in the data, so a soft circle, sized by population, stands for each built-up area. */
function BuiltUp({
  towns,
  view,
}: {
  towns: Town[];
  view: Viewport;
}): ReactNode {
  const { built } = useTheme().colors.map;
  const fade = useId();
  return (
    <G opacity={0.26}>
      <Defs>
        <RadialGradient id={fade}>
          <Stop offset={0.1} stopColor={built} stopOpacity={0.5} />
          <Stop offset={1} stopColor={built} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {towns.map((town) => {
        const { x, y } = toPixel(view, town);
        const r =
          (town.population ** 0.4 / 15) * pixelsPerMile(view.zoom, town);
        const shows =
          r > 3 && Math.min(x, y, view.width - x, view.height - y) > -r;
        return (
          shows && (
            <Circle
              key={`${town.name}${town.lat}`}
              cx={x}
              cy={y}
              r={r}
              fill={`url(#${fade})`}
            />
          )
        );
      })}
    </G>
  );
}

/** The neighbors' borders are coarser than the Census's, and would leave slivers of water along them. */
const borderSlackMiles = 3;

const Geography = memo(function Geography({
  data,
  view,
}: {
  data: MapData;
  view: Viewport;
}): ReactNode {
  const { map } = useTheme().colors;
  const { west, south, east, north } = data.box;
  const box = trace(
    [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
      ],
    ],
    view,
  );
  const land = trace(data.land, view);
  return (
    <G strokeLinejoin="round">
      <BuiltUp towns={data.towns} view={view} />
      <Path d={box + land} fill={map.water} fillRule="evenodd" />
      <Path
        d={trace(data.abroad, view)}
        fill={map.land}
        stroke={map.land}
        strokeWidth={borderSlackMiles * pixelsPerMile(view.zoom, view.center)}
      />
      <Path d={trace(data.countyLines, view)} fill="none" stroke={map.county} />
      <Path d={trace(data.lakes, view)} fill={map.water} fillRule="evenodd" />
      <Path d={land} fill="none" stroke={map.coast} />
      <Path
        d={trace(data.stateLines, view)}
        fill="none"
        stroke={map.state}
        strokeDasharray="5 3"
      />
    </G>
  );
});

/** Land, water, borders and her radius. Without `data`, as when offline, the radius alone. */
export function MapGround({
  data,
  view,
  home,
  radiusMiles,
}: MapScene & { data?: MapData }): ReactNode {
  const { colors } = useTheme();
  const middle = home && toPixel(view, home);
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${view.width} ${view.height}`}
    >
      <Rect width={view.width} height={view.height} fill={colors.map.land} />
      {data && <Geography data={data} view={view} />}
      {middle && radiusMiles ? (
        <Circle
          cx={middle.x}
          cy={middle.y}
          r={radiusMiles * pixelsPerMile(view.zoom, home)}
          fill={colors.action}
          fillOpacity={0.04}
          stroke={colors.action}
          strokeWidth={1.5}
          strokeDasharray="6 5"
        />
      ) : null}
    </Svg>
  );
}
