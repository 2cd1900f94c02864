// The chart of one currency, below the figure of its selected point.

import { type ReactElement, useMemo, useState } from 'react';
import { View, XStack } from 'tamagui';

import { Chip } from '../../../components/Chip';
import { Card } from '../../../components/Group';
import { LargeAmount } from '../../../components/LargeAmount';
import { Text } from '../../../components/Text';
import type { ValueEntry } from '../../../core/records/types';
import { useFormatter } from '../../../hooks/useAppCore';
import { formatValueOrigin } from '../valueOrigin';
import { CARD_PADDING, ValueChart } from './ValueChart';

/** From here a figure could wrap on a small phone, which would move the chart during a drag. */
const LONG_AMOUNT_CENTS = 1_000_000_000;

interface ValueChartCardProps {
  /** Newest first. */
  values: readonly ValueEntry[];
  currentValue: ValueEntry;
}

export function ValueChartCard({ values, currentValue }: ValueChartCardProps): ReactElement {
  const formatter = useFormatter();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedEntry = values.find(({ id }) => id === selectedId) ?? currentValue;
  const selectedCurrency = selectedEntry.currency;
  const currencies = [...new Set(values.map(({ currency }) => currency))];
  const chartEntries = useMemo(
    () => values.filter(({ currency }) => currency === selectedCurrency).reverse(),
    [values, selectedCurrency],
  );
  const hasLongAmount = chartEntries.some(({ amountCents }) => amountCents >= LONG_AMOUNT_CENTS);

  return (
    <Card marginBottom={16} padding={CARD_PADDING} gap={12}>
      <View gap={2}>
        <Text variant="caption" isSecondary>
          {selectedEntry === currentValue ? 'Current declared value' : 'Earlier declared value'}
        </Text>
        <LargeAmount money={selectedEntry} fontSize={hasLongAmount ? 22 : 28} />
        <Text variant="caption" isSecondary>
          {formatValueOrigin(selectedEntry, formatter)}
        </Text>
      </View>
      <ValueChart entries={chartEntries} selectedId={selectedEntry.id} onSelect={setSelectedId} />
      {currencies.length > 1 && (
        <XStack role="radiogroup" aria-label="Chart currency" columnGap={8} flexWrap="wrap">
          {currencies.map((currency) => (
            <Chip
              key={currency}
              label={currency}
              background="fill"
              isSelected={currency === selectedCurrency}
              onPress={() => setSelectedId(values.find((entry) => entry.currency === currency)?.id)}
            />
          ))}
        </XStack>
      )}
    </Card>
  );
}
