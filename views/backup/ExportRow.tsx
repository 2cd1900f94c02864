// The Settings row that opens the export.

import type { ReactElement } from 'react';

import { Row } from '../../components/Row';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ExportRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row
      title="Export all data (JSON)"
      icon="share-outline"
      tint="blue"
      onPress={() => navigation.navigate('Export')}
    />
  );
}
