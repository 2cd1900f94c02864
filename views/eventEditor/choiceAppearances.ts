// The icon and tint of each event choice, in the Type picker and on the timeline.

import { type Appearance, EVENT_APPEARANCES } from '../../components/appearance';
import type { EventChoice } from '../../core/records/eventForm';

export const CHOICE_APPEARANCES: Record<EventChoice, Appearance> = {
  ...EVENT_APPEARANCES,
  earlierOwner: { icon: 'person-outline', tint: 'gray' },
};
