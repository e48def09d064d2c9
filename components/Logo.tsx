import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { brand } from '../theme';
import { bib } from '../theme/bib';

export function Logo({ size }: { size: number }) {
  const pen = {
    fill: 'none',
    stroke: brand.ink,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={bib.body} fill={brand.accent} />
        <Path d={bib.letter} strokeWidth={bib.letterWidth} {...pen} />
        <Path d={bib.mesh} strokeWidth={bib.meshWidth} {...pen} />
      </Svg>
    </View>
  );
}
