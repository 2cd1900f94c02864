// The stack of all screens.

import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootParamList } from '../constants/routes';
import { useRecords } from '../hooks/useRecords';
import { DeleteAllDataScreen } from '../views/backup/DeleteAllDataScreen';
import { ExportScreen } from '../views/backup/ExportScreen';
import { ImportScreen } from '../views/backup/ImportScreen';
import { CollectionDetailScreen } from '../views/collectionDetail/CollectionDetailScreen';
import { EventEditorScreen } from '../views/eventEditor/EventEditorScreen';
import { ItemDetailScreen } from '../views/itemDetail/ItemDetailScreen';
import { ItemEditorScreen } from '../views/itemEditor/ItemEditorScreen';
import { LossReportScreen } from '../views/lossReport/LossReportScreen';
import { MissingRecordsScreen } from '../views/missingRecords/MissingRecordsScreen';
import { OnboardingScreen } from '../views/onboarding/OnboardingScreen';
import { PhotoViewerScreen } from '../views/photoViewer/PhotoViewerScreen';
import { ReminderEditorScreen } from '../views/reminders/ReminderEditorScreen';
import { ReportPreviewScreen } from '../views/reports/ReportPreviewScreen';
import { SearchScreen } from '../views/search/SearchScreen';
import { AboutScreen } from '../views/settings/AboutScreen';
import { RestoreChecklistScreen } from '../views/settings/RestoreChecklistScreen';
import { SpreadsheetImportScreen } from '../views/spreadsheets/SpreadsheetImportScreen';
import { SpreadsheetsScreen } from '../views/spreadsheets/SpreadsheetsScreen';
import { LegalScreen } from '../views/subscription/LegalScreen';
import { PaywallScreen } from '../views/subscription/PaywallScreen';
import { UpdateValuesScreen } from '../views/updateValues/UpdateValuesScreen';
import { ValueEditorScreen } from '../views/valueEditor/ValueEditorScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootParamList>();

export function RootNavigator(): ReactElement {
  const isOnboarded = useRecords().settings.onboarded;
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        // A detached screen gets `display: none`, where FlashList measures rows as 0 high and mounts all.
        detachPreviousScreen: false,
        animation: isMotionReduced ? 'none' : 'slide_from_right',
        // By default, the back swipe is off when there is no animation.
        gestureEnabled: Platform.OS === 'ios',
      }}
    >
      {isOnboarded ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="CollectionDetail" component={CollectionDetailScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="MissingRecords" component={MissingRecordsScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
      <Stack.Screen name="Spreadsheets" component={SpreadsheetsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />

      <Stack.Group
        // A downward swipe would compete with the scrolling and zooming in these screens.
        screenOptions={{
          animation: isMotionReduced ? 'none' : 'slide_from_bottom',
          gestureEnabled: false,
        }}
      >
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="EventEditor" component={EventEditorScreen} />
        <Stack.Screen name="ValueEditor" component={ValueEditorScreen} />
        <Stack.Screen name="UpdateValues" component={UpdateValuesScreen} />
        <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
        <Stack.Screen name="LossReport" component={LossReportScreen} />
        <Stack.Screen name="SpreadsheetImport" component={SpreadsheetImportScreen} />
        <Stack.Screen name="RestoreChecklist" component={RestoreChecklistScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
