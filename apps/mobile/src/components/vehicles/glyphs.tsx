// Vehicles that Lucide lacks, drawn on its grid of 24 and with its stroke.
import Svg, { Circle, Path } from 'react-native-svg';
import { stroke } from '../../theme';
import type { Glyph } from '../../ui';

function vehicle(outline: string, wheels: number[]): Glyph {
  return function Vehicle({ size, color, strokeWidth = stroke.thick }) {
    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={outline} />
        {wheels.map((x) => (
          <Circle key={x} cx={x} cy={18} r={1.5} />
        ))}
      </Svg>
    );
  };
}

export const Articulated = vehicle('M1 14V6h14v8zM15 14h8v-3l-2-3h-3v6', [3.5, 8.5, 20]);
export const SemiTrailer = vehicle('M1 14V6h22v8zM18 14v5.5M16.5 19.5h3', [4.5, 10]);
export const TowTruck = vehicle(
  'M2 17.5V15h11V8h5l4 5v4.5M9.5 18h4M11 15 4 5v5a1 1 0 0 1-2 0',
  [5.5, 17.5],
);
