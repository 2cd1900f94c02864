// Opens the import, for a user who already has an export.

import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function RestoreButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Restore from an export"
      variant="link"
      isCompact
      onPress={() => navigation.navigate('Import')}
    />
  );
}
