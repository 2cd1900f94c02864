// A month and day on a tinted tile.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Text } from '../../components/Text';
import { type Tint, TINTS } from '../../constants/colors';
import { type CalendarDate, getLocalNoon, MONTH_NAMES } from '../../utils/calendarDates';

export function DateTile({ date, tint }: { date: CalendarDate; tint: Tint }): ReactElement {
  const { foreground, background } = TINTS[tint];
  const noon = getLocalNoon(date);
  return (
    <View
      width={46}
      minHeight={50}
      alignItems="center"
      justifyContent="center"
      borderRadius="$tile"
      backgroundColor={tint === 'accent' ? '$accentSubtle' : `$${background}`}
    >
      <Text
        weight="semibold"
        fontSize={11}
        lineHeight={15}
        color={`$${foreground}`}
        maxFontSizeMultiplier={1.3}
      >
        {MONTH_NAMES[noon.getMonth()]?.slice(0, 3).toUpperCase()}
      </Text>
      <Text weight="bold" fontSize={19} lineHeight={23} maxFontSizeMultiplier={1.3}>
        {noon.getDate()}
      </Text>
    </View>
  );
}
