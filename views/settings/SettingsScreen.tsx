// The Settings tab.

import { type ReactElement, useState } from 'react';

import { CurrencySheet } from '../../components/CurrencySheet';
import { Group } from '../../components/Group';
import { TabHeader } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommitWithToast, useRecords } from '../../hooks/useRecords';
import { ExportRow } from '../backup/ExportRow';
import { LockRow } from '../lock/LockRow';
import { PlanCard } from '../subscription/PlanCard';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <PlanCard />
        <Group title="Privacy and preferences">
          <LockRow />
          <DefaultCurrencyRow />
        </Group>
        <Group
          title="Your data"
          footnote="Your records are only on this phone, and phone backups leave them out. An export is your only backup, so keep one somewhere else."
        >
          <ExportRow />
          <Row
            title="Import from JSON"
            icon="download-outline"
            tint="blue"
            onPress={() => navigation.navigate('Import')}
          />
          <Row
            title="Spreadsheets (CSV)"
            icon="grid-outline"
            tint="violet"
            onPress={() => navigation.navigate('Spreadsheets')}
          />
          <Row
            title="Report a loss"
            icon="shield-half-outline"
            tint="accent"
            onPress={() => navigation.navigate('LossReport')}
          />
        </Group>
        <Group>
          <Row
            title="About Vitrine"
            icon="information-circle-outline"
            onPress={() => navigation.navigate('About')}
          />
          <Row
            title="Delete all data"
            icon="trash-outline"
            isDestructive
            onPress={() => navigation.navigate('DeleteAllData')}
          />
        </Group>
      </ScreenScrollView>
    </Screen>
  );
}

function DefaultCurrencyRow(): ReactElement {
  const { defaultCurrency } = useRecords().settings;
  const commitWithToast = useCommitWithToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Row
        title="Default currency"
        icon="cash-outline"
        tint="accent"
        value={defaultCurrency}
        onPress={() => setIsPickerOpen(true)}
      />
      <CurrencySheet
        title="Default currency"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedValue={defaultCurrency}
        onSelect={(currency) =>
          void commitWithToast(() => ({ settings: { defaultCurrency: currency } }))
        }
      />
    </>
  );
}
