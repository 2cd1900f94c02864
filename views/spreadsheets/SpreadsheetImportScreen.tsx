// Imports a spreadsheet: chooses the file, then hands it to the steps.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Group } from '../../components/Group';
import { CloseButton, Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { BottomBar, Screen, ScreenScrollView } from '../../components/Screen';
import { getUserMessage } from '../../core/errors';
import { pickSpreadsheet } from '../../core/spreadsheet/pickSpreadsheet';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { ImportSteps } from './ImportSteps';
import { SheetIllustration } from './SheetIllustration';

export function SpreadsheetImportScreen({ route }: ScreenProps<'SpreadsheetImport'>): ReactElement {
  const services = useServices();
  const { state, startTask, resetTask } = useTask(() => pickSpreadsheet(services));

  if (state.status === 'succeeded' && state.result) {
    const collectionId = route.params?.collectionId;
    return <ImportSteps file={state.result} collectionId={collectionId} onDiscard={resetTask} />;
  }
  return (
    <Screen>
      <Header title="Import a spreadsheet" leading={<CloseButton />} />
      {state.status === 'failed' && (
        <View paddingHorizontal="$screen" paddingBottom={12}>
          <Banner
            tint="red"
            title="Couldn’t import this file"
            message={getUserMessage(state.error, 'It couldn’t be read. Try choosing it again.')}
          />
        </View>
      )}
      <ScreenScrollView>
        <Card>
          <SheetIllustration />
        </Card>
        <Group footnote="CSV or TSV, up to 20,000 rows and 20 MB. The file is read on this phone and sent nowhere.">
          <Row
            title="Save your list as CSV"
            subtitle="One item in each row. In Excel, choose “CSV UTF-8”."
            icon="document-text-outline"
            tint="blue"
          />
          <Row
            title="Match the columns"
            subtitle="Columns without a match are kept as custom fields."
            icon="git-compare-outline"
            tint="violet"
          />
          <Row
            title="Check, then import"
            subtitle="You see every item before anything is saved."
            icon="checkmark-done-outline"
            tint="green"
          />
        </Group>
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Choose file"
          icon="folder-open-outline"
          isBusy={state.status === 'running'}
          onPress={() => startTask()}
        />
      </BottomBar>
    </Screen>
  );
}
