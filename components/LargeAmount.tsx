// A prominent amount with its currency code in smaller type.

import type { ReactElement } from 'react';

import { useFormatter } from '../hooks/useAppCore';
import type { Money } from '../utils/formatter';
import { Text } from './Text';

export function LargeAmount({
  money,
  fontSize = 28,
}: {
  money: Money;
  fontSize?: number;
}): ReactElement {
  const formatter = useFormatter();
  return (
    <Text
      variant="title"
      fontSize={fontSize}
      lineHeight={fontSize + 6}
      isTabular
      maxFontSizeMultiplier={1.4}
    >
      {formatter.formatAmount(money.amountCents)}{' '}
      <Text weight="semibold" isSecondary fontSize={Math.round(fontSize * 0.58)} letterSpacing={0}>
        {money.currency}
      </Text>
    </Text>
  );
}
