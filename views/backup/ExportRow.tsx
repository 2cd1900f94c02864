// The row that shows the last export and opens a new one.

import type { ReactElement } from 'react';

import { Row } from '../../components/Row';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExportHistory } from './useExportHistory';

export function ExportRow(): ReactElement {
  const navigation = useAppNavigation();
  const { lastExportText } = useExportHistory();
  return (
    <Row
      title="Export all data (JSON)"
      subtitle={lastExportText}
      icon="share-outline"
      tint="blue"
      onPress={() => navigation.navigate('Export')}
    />
  );
}
