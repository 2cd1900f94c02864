// The content of the introduction's panels.

import type { ComponentType } from 'react';

import { FREE_COLLECTION_LIMIT, FREE_ITEM_LIMIT } from '../../constants/limits';
import { FreePlanIllustration } from './illustrations/FreePlanIllustration';
import { PrivacyIllustration } from './illustrations/PrivacyIllustration';
import { ValuesIllustration } from './illustrations/ValuesIllustration';

export interface Panel {
  title: string;
  message: string;
  Illustration: ComponentType;
}

export const PANELS: readonly Panel[] = [
  {
    title: 'What you own stays on your phone',
    message:
      'No account, no cloud, no tracking. An export is your only backup, so save one somewhere safe.',
    Illustration: PrivacyIllustration,
  },
  {
    title: 'Values are the ones you declare',
    message:
      'Note what you paid, an appraisal or your own estimate. Vitrine keeps the history. It never appraises or verifies.',
    Illustration: ValuesIllustration,
  },
  {
    title: `Free for your first ${FREE_ITEM_LIMIT}\u00A0items`,
    message: `Keep ${FREE_COLLECTION_LIMIT} collection of up to ${FREE_ITEM_LIMIT} items. Plus removes both limits and adds PDF reports for your insurer.`,
    Illustration: FreePlanIllustration,
  },
];
