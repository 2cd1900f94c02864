// Vitrine's mark: a gem under a glass dome.

import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK } from '../constants/brandMark';
import { useColors } from '../hooks/useColors';

export function BrandMark({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={BRAND_MARK.viewBox} aria-hidden>
      <Path
        d={BRAND_MARK.domePath}
        fill="none"
        stroke={colors.text}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
      />
      <Path d={BRAND_MARK.gemPath} fill={colors.gem} />
    </Svg>
  );
}
