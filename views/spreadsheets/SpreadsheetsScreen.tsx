// The entry to the spreadsheet import, and the export of one collection or all.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Button } from '../../components/Button';
import { Card, Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getSortedCollections } from '../../core/records/collections';
import { exportSpreadsheet } from '../../core/spreadsheet/exportSpreadsheet';
import { useAppCore, useFormatter } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import { ExportResult } from './ExportResult';
import { SheetIllustration } from './SheetIllustration';

export function SpreadsheetsScreen(): ReactElement {
  const core = useAppCore();
  const navigation = useAppNavigation();
  const { state, startTask, resetTask } = useTask((collectionId: string | null, options) =>
    exportSpreadsheet(core, collectionId, options),
  );

  if (state.status !== 'idle') return <ExportResult state={state} onClose={resetTask} />;
  return (
    <Screen>
      <Header title="Spreadsheets" />
      <ScreenScrollView>
        <Card>
          <SheetIllustration />
          <View padding={16} gap={16}>
            <View gap={4}>
              <Text role="heading" variant="heading">
                Already keep a list?
              </Text>
              <Text isSecondary>
                Bring it in from Excel, Numbers, Google Sheets or another collection app.
              </Text>
            </View>
            <Button
              label="Import a spreadsheet"
              icon="download-outline"
              onPress={() => navigation.navigate('SpreadsheetImport')}
            />
          </View>
        </Card>
        <ExportChoices onExport={startTask} />
      </ScreenScrollView>
    </Screen>
  );
}

function ExportChoices({
  onExport,
}: {
  onExport: (collectionId: string | null) => void;
}): ReactElement {
  const records = useRecords();
  const { formatCount } = useFormatter();
  const collections = getSortedCollections(records).filter(
    ({ id }) => records.items.getByParent(id).length > 0,
  );

  return (
    <Group
      title="Export a spreadsheet"
      footnote="One row for each item, with its current declared value. Photos, timelines and earlier values are left out, so use “Export all data (JSON)” for a backup."
    >
      {collections.length === 0 && (
        <Row
          title="Nothing to export yet"
          subtitle="Add or import an item first"
          icon="grid-outline"
        />
      )}
      {collections.length > 1 && (
        <Row
          title="All collections"
          subtitle={formatCount(records.items.rowCount, 'item')}
          icon="layers-outline"
          tint="accent"
          onPress={() => onExport(null)}
        />
      )}
      {collections.map(({ id, name }) => (
        <Row
          key={id}
          title={name}
          subtitle={formatCount(records.items.getByParent(id).length, 'item')}
          icon="grid-outline"
          tint="violet"
          onPress={() => onExport(id)}
        />
      ))}
    </Group>
  );
}
