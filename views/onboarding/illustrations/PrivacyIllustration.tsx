// A watch under a locked glass dome.

import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '../../../hooks/useColors';
import { Backdrop, Canvas, Placed, Sparkle } from './Canvas';
import { Shelf, Watch } from './objects';
import { PALETTE } from './palette';

export function PrivacyIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Canvas>
      <Backdrop />
      <Path
        d="M76 256V136a84 84 0 0 1 168 0v120"
        fill={colors.surface}
        fillOpacity={0.55}
        stroke={colors.text}
      />
      <Circle cx={160} cy={41} r={10} fill={PALETTE.gold} />
      <Path d="M94 138a66 66 0 0 1 32-58M94 154v10" stroke={PALETTE.paper} strokeWidth={6} />
      <Watch x={160} y={180} scale={1.05} />
      <Shelf x={56} y={256} width={208} />
      <Placed x={258} y={232}>
        <Circle r={30} fill={colors.text} stroke="none" />
        <Path d="M-7-3v-5a7 7 0 0 1 14 0v5" stroke={colors.accentSoft} />
        <Rect x={-11} y={-3} width={22} height={18} rx={4} fill={colors.accentSoft} stroke="none" />
        <Path d="M0 4v4" stroke={colors.text} />
      </Placed>
      <Sparkle x={272} y={70} />
      <Sparkle x={290} y={96} scale={0.6} />
      <Sparkle x={44} y={186} scale={0.8} />
    </Canvas>
  );
}
