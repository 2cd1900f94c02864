// A display cabinet with room for one more object.

import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '../../../hooks/useColors';
import { Backdrop, Canvas, Placed, Sparkle } from './Canvas';
import { Coin, Painting, Ring, Shelf, Vase, Watch } from './objects';
import { PALETTE } from './palette';

export function FreePlanIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Canvas>
      <Backdrop />
      <Path d="M78 276l-4 20h12l8-20M242 276l4 20h-12l-8-20" fill={PALETTE.wood} />
      <Rect x={54} y={46} width={212} height={224} rx={6} fill={PALETTE.wood} />
      <Rect x={64} y={58} width={192} height={96} rx={3} fill={colors.surfaceRaised} />
      <Rect x={64} y={164} width={192} height={96} rx={3} fill={colors.surfaceRaised} />
      <Painting x={114} y={106} scale={0.72} />
      <Vase x={184} y={119} scale={0.72} />
      <Coin x={229} y={136} scale={0.54} />
      <Watch x={101} y={219} scale={0.56} />
      <Ring x={160} y={231} scale={0.7} />
      <Placed x={220} y={226}>
        <Circle r={21} stroke={colors.accent} strokeWidth={2.5} strokeDasharray="4 7" />
        <Path d="M-8 0H8M0-8V8" stroke={colors.accent} />
      </Placed>
      <Shelf x={44} y={32} width={232} />
      <Shelf x={44} y={260} width={232} />
      <Sparkle x={294} y={104} />
      <Sparkle x={28} y={212} scale={0.8} />
    </Canvas>
  );
}
