import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Sport } from '../data/sports';
import { range } from '../domain/lists';
import { brand } from '../theme';

const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const oval = (r: number) =>
  `M55 ${50 - r}h50a${r} ${r} 0 0 1 0 ${2 * r}h-50a${r} ${r} 0 0 1 0 ${-2 * r}`;
const repeated = (count: number, path: (n: number) => string) => range(count).map(path).join('');

const boundary = 'M10 10h140v80H10z';
const halfway = 'M80 10v80';
const pitch = `${boundary}${halfway}${circle(80, 50, 13)}M10 28h22v44H10M150 28h-22v44h22M10 40h8v20h-8M150 40h-8v20h8`;
const diamond = `M80 92L22 34a82 82 0 0 1 116 0zM80 92L56 68l24-24 24 24zM46 58a36 36 0 0 1 68 0${circle(80, 68, 3)}`;

/** Each sport's markings, on a 160 × 100 grid. */
const markings: Record<Sport, string> = {
  soccer: pitch,
  other: pitch,
  baseball: diamond,
  softball: diamond,
  basketball: `${boundary}${halfway}${circle(80, 50, 10)}M10 40h28v20H10M150 40h-28v20h28M38 40a10 10 0 0 1 0 20M122 40a10 10 0 0 0 0 20M10 16h12a34 34 0 0 1 0 68H10M150 16h-12a34 34 0 0 0 0 68h12`,
  football: boundary + repeated(9, (n) => `M${24 + n * 14} 10v80M${22 + n * 14} 38h4m-4 24h4`),
  volleyball: `${boundary}M80 4v92M57 10v80M103 10v80`,
  hockey: `M32 10h96q22 0 22 22v36q0 22-22 22H32q-22 0-22-22V32q0-22 22-22${halfway}M58 10v80M102 10v80${circle(80, 50, 11)}${circle(34, 31, 10)}${circle(34, 69, 10)}${circle(126, 31, 10)}${circle(126, 69, 10)}`,
  lacrosse: `${boundary}${halfway}M54 10v80M106 10v80M10 24h44M10 76h44M106 24h44M106 76h44M68 24h24M68 76h24${circle(28, 50, 6)}${circle(132, 50, 6)}`,
  tennis: `${boundary}M80 4v92M10 20h140M10 80h140M42 20v60M118 20v60M42 50h76`,
  swimming: boundary + repeated(5, (n) => `M22 ${22 + n * 14}h116m0-4v8M22 ${18 + n * 14}v8`),
  track: `${repeated(4, (n) => oval(42 - n * 7))}M105 71v21`,
  gymnastics: 'M36 6h88v88H36zM44 14h72v72H44zM44 14l72 72M18 20v60M142 20v60',
  cheer: boundary + repeated(8, (n) => `M${25.5 + n * 15.5} 10v80`),
  wrestling: `M34 4h92v92H34z${circle(80, 50, 40)}${circle(80, 50, 32)}${circle(80, 50, 9)}`,
  golf: `M20 68c0-22 30-16 48-28s66-14 72 14-34 34-62 32-58 4-58-18M104 60V14l20 9-20 9${circle(104, 62, 3)}`,
};

/** A line drawing of the sport's field, filling an ink-coloured parent. */
export function FieldDrawing({ sport, opacity = 0.14 }: { sport: Sport; opacity?: number }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { opacity, pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%" viewBox="0 0 160 100" preserveAspectRatio="xMidYMid slice">
        <Path
          d={markings[sport]}
          fill="none"
          stroke={brand.white}
          strokeWidth={1.5}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}
