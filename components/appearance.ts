// The icon and tint that stand for each category and event type.

import type { Tint } from '../constants/colors';
import type { Category, EventType } from '../constants/enums';
import type { IconName } from './Icon';

export interface Appearance {
  icon: IconName;
  tint: Tint;
}

export const CATEGORY_APPEARANCES: Record<Category, Appearance> = {
  watch: { icon: 'watch-outline', tint: 'accent' },
  jewelry: { icon: 'diamond-outline', tint: 'violet' },
  art: { icon: 'color-palette-outline', tint: 'blue' },
  coin: { icon: 'disc-outline', tint: 'accent' },
  card: { icon: 'albums-outline', tint: 'green' },
  sneaker: { icon: 'footsteps-outline', tint: 'blue' },
  instrument: { icon: 'musical-notes-outline', tint: 'violet' },
  memorabilia: { icon: 'trophy-outline', tint: 'green' },
  other: { icon: 'cube-outline', tint: 'gray' },
};

export const EVENT_APPEARANCES: Record<EventType, Appearance> = {
  acquired: { icon: 'bag-check-outline', tint: 'green' },
  appraised: { icon: 'ribbon-outline', tint: 'violet' },
  serviced: { icon: 'construct-outline', tint: 'blue' },
  exhibited: { icon: 'easel-outline', tint: 'accent' },
  sold: { icon: 'pricetag-outline', tint: 'gray' },
  other: { icon: 'bookmark-outline', tint: 'gray' },
  lost: { icon: 'alert-circle-outline', tint: 'red' },
  recovered: { icon: 'return-down-back-outline', tint: 'green' },
};
