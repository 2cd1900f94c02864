// A ring, its dated records and a tag written by its owner.

import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../../../hooks/useColors';
import { Backdrop, Canvas, Sparkle } from './Canvas';
import { Ring } from './objects';
import { PALETTE } from './palette';

const ENTRY_COLORS = [PALETTE.green, PALETTE.sapphire, PALETTE.gem];

export function ValuesIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Canvas>
      <Backdrop />
      <G transform="rotate(6 200 140)">
        <Rect x={122} y={46} width={148} height={186} rx={14} fill={PALETTE.paper} />
        <Path d="M144 74h58" strokeWidth={7} />
        <Path d="M150 108v84" stroke={PALETTE.paperLine} />
        {ENTRY_COLORS.map((color, index) => (
          <G key={color} transform={`translate(150 ${108 + index * 42})`}>
            <Circle r={7} fill={color} strokeWidth={2.5} />
            <Path d="M20-5h34M78-5h20" strokeWidth={4.5} />
            <Path d="M20 7h48" stroke={PALETTE.paperLine} strokeWidth={4.5} />
          </G>
        ))}
      </G>
      <Ring x={88} y={196} scale={1.75} />
      <G transform="translate(166 246) rotate(8)">
        <Path d="M0 0l24-26h78a8 8 0 0 1 8 8v36a8 8 0 0 1-8 8H24z" fill={PALETTE.gem} />
        <Circle cx={20} r={4} fill={PALETTE.paper} strokeWidth={2.5} />
        <Path
          d="M38 8c8-6 13-22 8-20s-3 26 4 18s8-12 9-4s6 2 9-3s4 8 10 5s10-4 18-3"
          stroke={PALETTE.paper}
        />
      </G>
      <Path d="M122 240c14 26 34-10 63 8" stroke={colors.text} strokeWidth={2} />
      <Sparkle x={52} y={104} scale={1.2} />
      <Sparkle x={82} y={84} scale={0.7} />
    </Canvas>
  );
}
