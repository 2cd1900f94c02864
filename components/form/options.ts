// The picker options that several forms share.

import { CATEGORIES, type Category, VALUE_SOURCES, type ValueSource } from '../../constants/enums';
import { CATEGORY_LABELS, VALUE_SOURCE_LABELS } from '../../constants/labels';
import { CATEGORY_APPEARANCES } from '../appearance';
import type { Option } from '../OptionSheet';

export const CATEGORY_OPTIONS: readonly Option<Category>[] = CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
  ...CATEGORY_APPEARANCES[category],
}));

export const VALUE_SOURCE_OPTIONS: readonly Option<ValueSource>[] = VALUE_SOURCES.map((source) => ({
  value: source,
  label: VALUE_SOURCE_LABELS[source],
}));
