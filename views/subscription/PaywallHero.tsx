// The top of the Paywall, which says why it opened.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { BrandMark } from '../../components/BrandMark';
import { Text } from '../../components/Text';
import { FREE_COLLECTION_LIMIT, FREE_ITEM_LIMIT } from '../../constants/limits';
import type { PaywallReason } from '../../constants/routes';
import { usePlanStatus } from '../../hooks/usePlus';
import { PLAN_NOTES } from './planNotes';

const REASON_TEXTS: Record<PaywallReason, { cause: string; invitation: string }> = {
  collectionLimit: {
    cause: `The free plan holds ${FREE_COLLECTION_LIMIT} collection.`,
    invitation: 'Add more, and get reports for your insurer.',
  },
  itemLimit: {
    cause: `The free plan holds ${FREE_ITEM_LIMIT} items.`,
    invitation: 'Add more, and get reports for your insurer.',
  },
  inventoryPdf: {
    cause: 'The Inventory PDF is part of Plus.',
    invitation: 'Give your insurer the whole collection.',
  },
  provenancePdf: {
    cause: 'The Provenance PDF is part of Plus.',
    invitation: 'Share an item’s story from start to finish.',
  },
  lossPdf: {
    cause: 'The loss report PDF is part of Plus.',
    invitation: 'Put what a claim needs in one file.',
  },
  upgrade: {
    cause: `The free plan holds ${FREE_COLLECTION_LIMIT} collection and ${FREE_ITEM_LIMIT} items.`,
    invitation: 'Add more, and get reports for your insurer.',
  },
};

interface PaywallHeroProps {
  reason: PaywallReason;
  hasMark: boolean;
}

export function PaywallHero({ reason, hasMark }: PaywallHeroProps): ReactElement {
  const { cause, invitation } = REASON_TEXTS[reason];
  const planNote = PLAN_NOTES[usePlanStatus()];

  return (
    <View
      alignItems="center"
      paddingHorizontal="$screen"
      paddingBottom={20}
      backgroundColor="$accentSoft"
    >
      {hasMark && <BrandMark size={64} />}
      <Text
        role="heading"
        variant="largeTitle"
        textAlign="center"
        marginVertical={4}
        maxFontSizeMultiplier={1.4}
      >
        Vitrine Plus
      </Text>
      <Text weight="medium" textAlign="center">
        {cause}
      </Text>
      <Text textAlign="center">{planNote ?? invitation}</Text>
    </View>
  );
}
