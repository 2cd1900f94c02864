// Lists what Plus unlocks.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import type { Appearance } from '../../components/appearance';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';

const BENEFITS: (Appearance & { title: string; description: string })[] = [
  {
    title: 'Unlimited collections and items',
    description: 'Record everything you own',
    icon: 'infinite-outline',
    tint: 'green',
  },
  {
    title: 'Inventory PDF',
    description: 'Photos, serials and totals for your insurer',
    icon: 'document-text-outline',
    tint: 'blue',
  },
  {
    title: 'Provenance PDF',
    description: 'The full history of one item',
    icon: 'git-commit-outline',
    tint: 'violet',
  },
  {
    title: 'Loss report PDF',
    description: 'Lost or stolen items, ready for a claim',
    icon: 'shield-half-outline',
    tint: 'accent',
  },
];

export function BenefitList(): ReactElement {
  return (
    <View gap={10} paddingHorizontal={4}>
      {BENEFITS.map(({ title, description, icon, tint }) => (
        <XStack key={title} gap={12} alignItems="center">
          <IconTile icon={icon} tint={tint} />
          <View flex={1}>
            <Text weight="semibold">{title}</Text>
            <Text variant="caption" isSecondary>
              {description}
            </Text>
          </View>
        </XStack>
      ))}
    </View>
  );
}
