// Exports all data as JSON.

import type { ReactElement } from 'react';

import type { ScreenProps } from '../../hooks/useAppNavigation';
import { ExportFlow } from './ExportFlow';

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactElement {
  return <ExportFlow onClose={() => navigation.goBack()} />;
}
