// A shelf of collectibles.

import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useColors } from '../../../hooks/useColors';
import { Canvas, Sparkle } from './Canvas';
import { Coin, Painting, Ring, Shelf, Vase, Watch } from './objects';

export function ShelfIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Canvas viewBox="0 0 350 170">
      <Path d="M35 146a140 140 0 0 1 280 0z" fill={colors.accentSoft} stroke="none" />
      <Vase x={42} y={108} scale={0.8} />
      <Painting x={130} y={102} />
      <Watch x={220} y={99} scale={0.65} />
      <Ring x={278} y={120} scale={0.65} />
      <Coin x={322} y={129} scale={0.52} />
      <Shelf x={4} y={146} width={342} />
      <Sparkle x={296} y={56} />
      <Sparkle x={52} y={36} scale={0.7} />
    </Canvas>
  );
}
