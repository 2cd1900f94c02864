// The collectibles that appear in the illustrations.

import type { ReactElement } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';

import { Placed, type Placement } from './Canvas';
import { PALETTE } from './palette';

const HOUR_ANGLES = Array.from({ length: 12 }, (_, hour) => hour * 30);

/** 144 units tall. */
export function Watch(placement: Placement): ReactElement {
  return (
    <Placed {...placement}>
      <Rect x={-18} y={-72} width={36} height={144} rx={8} fill={PALETTE.leather} />
      <Path
        d="M-11-64V64M11-64V64"
        stroke={PALETTE.apricot}
        strokeWidth={1.5}
        strokeDasharray="3 4"
      />
      <Rect x={38} y={-7} width={11} height={14} rx={3} fill={PALETTE.gold} />
      <Circle r={42} fill={PALETTE.gold} />
      <Circle r={33} fill={PALETTE.paper} />
      {HOUR_ANGLES.map((angle) => (
        <Line key={angle} y1={-27} y2={-24} strokeWidth={2} transform={`rotate(${angle})`} />
      ))}
      <Path d="M-13-9L0 0L19-13" />
      <Path d="M0 0L-5 21" stroke={PALETTE.gem} strokeWidth={1.8} />
      <Circle r={2} fill={PALETTE.ink} />
    </Placed>
  );
}

/** 80 units tall. */
export function Ring(placement: Placement): ReactElement {
  return (
    <Placed {...placement}>
      <Path
        d="M-27 13a27 27 0 1 0 54 0a27 27 0 1 0-54 0M-18 13a18 18 0 1 0 36 0a18 18 0 1 0-36 0"
        fill={PALETTE.gold}
        fillRule="evenodd"
      />
      <Path d="M-12-40h24l9 11L0-9l-21-20z" fill={PALETTE.sapphire} />
      <Path d="M-8-29L0-39l8 10L0-11z" fill={PALETTE.sky} stroke="none" />
      <Path d="M-12-40h24l9 11L0-9l-21-20zM-21-29h42" />
    </Placed>
  );
}

/** 64 units tall. */
export function Coin(placement: Placement): ReactElement {
  return (
    <Placed {...placement}>
      <Circle r={32} fill={PALETTE.gold} />
      <Circle r={24} fill={PALETTE.goldLight} strokeWidth={2} strokeDasharray="0.1 5" />
      <Path
        d="M0-15l4.4 9.5 10.4 1.2-7.7 7.1 2.1 10.3L0 8l-9.2 5.1 2.1-10.3-7.7-7.1 10.4-1.2z"
        fill={PALETTE.gold}
        strokeWidth={2.5}
      />
    </Placed>
  );
}

/** 88 units tall. */
export function Painting(placement: Placement): ReactElement {
  return (
    <Placed {...placement}>
      <Rect x={-52} y={-44} width={104} height={88} rx={4} fill={PALETTE.gold} />
      <Rect x={-41} y={-33} width={82} height={66} fill={PALETTE.sky} stroke="none" />
      <Circle cx={20} cy={-13} r={9} fill={PALETTE.gem} stroke="none" />
      <Path d="M-41 33V18l25-28L6 15l13-9 22 17v10z" fill={PALETTE.green} strokeWidth={2.5} />
      <Rect x={-41} y={-33} width={82} height={66} />
    </Placed>
  );
}

/** 96 units tall. */
export function Vase(placement: Placement): ReactElement {
  return (
    <Placed {...placement}>
      <Path
        d="M-15-48h30c-9 16-6 22 4 30C38-2 26 30 14 48h-28C-26 30-38-2-19-18c10-8 13-14 4-30z"
        fill={PALETTE.paper}
      />
      <Path d="M-22 6q5.5-9 11 0t11 0t11 0t11 0M-17 24h34M-12-12h24" stroke={PALETTE.sapphire} />
    </Placed>
  );
}

/** A board whose top edge is at `y`. */
export function Shelf({ x, y, width }: { x: number; y: number; width: number }): ReactElement {
  return (
    <>
      <Rect x={x} y={y} width={width} height={18} rx={7} fill={PALETTE.wood} />
      <Path d={`M${x + 10} ${y + 6}h${width - 20}`} stroke={PALETTE.woodLight} />
    </>
  );
}
