// Records a loss or theft, and opens its PDF.

import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { CloseButton, Header } from '../../components/Header';
import { Screen, ScreenScrollView } from '../../components/Screen';
import type { Loss } from '../../core/records/loss';
import { useFormatter } from '../../hooks/useAppCore';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { usePlanGuard } from '../../hooks/usePlus';
import { LossEditor } from './LossEditor';
import { LossPdfButton } from './LossPdfButton';

interface SavedLoss {
  loss: Loss;
  /** The number of items that the save marked as lost. */
  markedCount: number;
}

export function LossReportScreen({ route, navigation }: ScreenProps<'LossReport'>): ReactElement {
  const { formatCount } = useFormatter();
  const guardByPlan = usePlanGuard();
  const [savedLoss, setSavedLoss] = useState<SavedLoss>();

  function openPdf(loss: Loss): void {
    guardByPlan('lossPdf', () => navigation.navigate('ReportPreview', { kind: 'loss', ...loss }));
  }

  if (!savedLoss) {
    return (
      <LossEditor
        initialItemIds={route.params?.itemIds}
        lossEventId={route.params?.lossEventId}
        onSaved={(loss, markedCount) => setSavedLoss({ loss, markedCount })}
        onOpenPdf={openPdf}
      />
    );
  }

  const { loss, markedCount } = savedLoss;
  return (
    <Screen>
      <Header title="Loss report" leading={<CloseButton />} />
      <ScreenScrollView>
        <EmptyState
          icon="checkmark"
          tint="green"
          title={
            markedCount > 0
              ? `${formatCount(markedCount, 'item')} marked lost or stolen`
              : 'Loss report saved'
          }
          message="You can open this report again from an item’s timeline."
        >
          <LossPdfButton onPress={() => openPdf(loss)} />
          <Button label="Done" variant="plain" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
