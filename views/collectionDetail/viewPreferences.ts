// The remembered layout and sort order of Collection Detail.

import { z } from 'zod';

import { ITEM_SORTS, type ItemSort } from '../../core/records/itemOrder';
import type { Preference } from '../../core/storage/Preferences';

export type ItemLayout = 'grid' | 'list';

export const LAYOUT_PREFERENCE: Preference<ItemLayout> = {
  key: 'itemLayout',
  schema: z.enum(['grid', 'list']),
  defaultValue: 'grid',
};

export const SORT_PREFERENCE: Preference<ItemSort> = {
  key: 'itemSort',
  schema: z.enum(ITEM_SORTS),
  defaultValue: 'title',
};
