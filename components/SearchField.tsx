// A search input with a button that clears it.

import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { MIN_TOUCH_TARGET } from '../constants/layout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  query: string;
  onQueryChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  query,
  onQueryChange,
  autoFocus,
}: SearchFieldProps): ReactElement {
  return (
    <XStack paddingLeft={14} gap={8} alignItems="center" borderRadius={14} backgroundColor="$fill">
      <Icon name="search" size={18} color="textSecondary" />
      <Input
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onQueryChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={{ flex: 1, minHeight: MIN_TOUCH_TARGET }}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          background={null}
          color="textSecondary"
          onPress={() => onQueryChange('')}
        />
      )}
    </XStack>
  );
}
