// A drawing of spreadsheet rows that become items. Screen readers skip it.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { CATEGORY_APPEARANCES } from '../../components/appearance';
import { Card } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';

const CELL_WIDTHS_BY_ROW = [
  [22, 14, 18],
  [16, 20, 12],
  [24, 12, 16],
  [18, 18, 20],
  [22, 16, 12],
];
const ITEM_CATEGORIES = ['watch', 'jewelry', 'art'] as const;

export function SheetIllustration(): ReactElement {
  return (
    <XStack
      aria-hidden
      height={152}
      gap={12}
      alignItems="center"
      justifyContent="center"
      backgroundColor="$accentSubtle"
    >
      <Card borderRadius="$tile">
        {CELL_WIDTHS_BY_ROW.map((cellWidths, rowIndex) => (
          <XStack key={rowIndex} backgroundColor={rowIndex === 0 ? '$accentSoft' : undefined}>
            {cellWidths.map((width, columnIndex) => (
              <View
                key={columnIndex}
                width={36}
                height={22}
                paddingLeft={6}
                justifyContent="center"
                borderColor="$border"
                borderTopWidth={rowIndex > 1 ? 1 : 0}
                borderLeftWidth={rowIndex > 0 && columnIndex > 0 ? 1 : 0}
              >
                <TextLine width={width} color={rowIndex === 0 ? '$accent' : '$switchOff'} />
              </View>
            ))}
          </XStack>
        ))}
      </Card>
      <Icon name="arrow-forward" size={20} color="accent" />
      <View gap={4}>
        {ITEM_CATEGORIES.map((category) => (
          <Card key={category} borderRadius="$tile" padding={5} paddingRight={12}>
            <XStack gap={8} alignItems="center">
              <IconTile {...CATEGORY_APPEARANCES[category]} size={24} />
              <View gap={4}>
                <TextLine width={48} color="$textSecondary" />
                <TextLine width={30} color="$switchOff" />
              </View>
            </XStack>
          </Card>
        ))}
      </View>
    </XStack>
  );
}

interface TextLineProps {
  width: number;
  color: '$accent' | '$switchOff' | '$textSecondary';
}

function TextLine({ width, color }: TextLineProps): ReactElement {
  return <View width={width} height={4} borderRadius={2} backgroundColor={color} />;
}
