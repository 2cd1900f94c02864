// The frame and the outline style that the illustrations share.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '../../../hooks/useColors';
import { PALETTE } from './palette';

export interface Placement {
  /** The center, in canvas units. */
  x: number;
  y: number;
  scale?: number;
}

/** Fills its parent and scales `viewBox` to fit. Shapes inherit an ink outline and no fill. */
export function Canvas({
  viewBox = '0 0 320 320',
  children,
}: {
  viewBox?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-hidden style={{ flexGrow: 1 }}>
      <Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
        <G
          fill="none"
          stroke={PALETTE.ink}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** Draws children, which are centered on the origin, at a placement. */
export function Placed({
  x,
  y,
  scale = 1,
  children,
}: Placement & { children: ReactNode }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} strokeWidth={3 / Math.sqrt(scale)}>
      {children}
    </G>
  );
}

export function Backdrop(): ReactElement {
  return <Circle cx={160} cy={160} r={146} fill={useColors().accentSoft} stroke="none" />;
}

export function Sparkle(placement: Placement): ReactElement {
  const colors = useColors();
  return (
    <Placed {...placement}>
      <Path
        d="M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10z"
        fill={colors.accent}
        stroke="none"
      />
    </Placed>
  );
}
