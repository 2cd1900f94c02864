// The top of Settings: the current plan, and the button that changes it.

import type { ReactElement, ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { Button } from '../../components/Button';
import { Card } from '../../components/Group';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { FREE_ITEM_LIMIT } from '../../constants/limits';
import type { PlanStatus } from '../../core/subscription/planStatus';
import { useAppCore, useFormatter } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useObservable } from '../../hooks/useObservable';
import { usePlanStatus } from '../../hooks/usePlus';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { getLocalDate } from '../../utils/calendarDates';
import { PLAN_NOTES } from './planNotes';
import { STORE_UNAVAILABLE_MESSAGE } from './useStoreRequests';

type InactiveStatus = Exclude<PlanStatus, 'active'>;

const BUTTON_LABELS: Record<InactiveStatus, string> = {
  free: 'Get Plus',
  lapsed: 'Renew',
  unconfirmed: 'Confirm',
};

export function PlanCard(): ReactElement {
  const status = usePlanStatus();
  return (
    <Card padding={16} gap={12} backgroundColor="$accentSoft">
      {status === 'active' ? <PlusPlanDetails /> : <FreePlanDetails status={status} />}
    </Card>
  );
}

function FreePlanDetails({ status }: { status: InactiveStatus }): ReactElement {
  const navigation = useAppNavigation();
  const { formatCount } = useFormatter();
  const itemCount = useRecords().items.rowCount;
  const note = PLAN_NOTES[status];
  const usageText =
    itemCount > FREE_ITEM_LIMIT
      ? `${formatCount(itemCount, 'item')}, ${FREE_ITEM_LIMIT} included`
      : `${itemCount} of ${FREE_ITEM_LIMIT} items used`;

  return (
    <>
      <PlanSummary title="Free plan" subtitle={usageText}>
        <Button
          label={BUTTON_LABELS[status]}
          isCompact
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      </PlanSummary>
      <ProgressBar label="Free items used" fraction={itemCount / FREE_ITEM_LIMIT} />
      {note !== undefined && <Text variant="caption">{note}</Text>}
    </>
  );
}

function PlusPlanDetails(): ReactElement {
  const renewalText = useRenewalText();
  return (
    <PlanSummary title="Vitrine Plus" subtitle={renewalText}>
      <ManageButton />
    </PlanSummary>
  );
}

function ManageButton(): ReactElement {
  const { billing } = useServices();
  const showToast = useToast();

  function openManagement(): void {
    billing
      .openManagement()
      .catch(() => showToast({ message: STORE_UNAVAILABLE_MESSAGE, isError: true }));
  }

  return <Button label="Manage" isCompact onPress={openManagement} />;
}

function useRenewalText(): string {
  const entitlement = useObservable(useAppCore().subscription.entitlement);
  const { formatDate } = useFormatter();
  const today = useToday();
  const isCancelled = entitlement?.willRenew === false;
  const expiryDate = entitlement?.expiresAt ? getLocalDate(new Date(entitlement.expiresAt)) : null;

  // Google Play gives no date, and a date read before going offline may have passed.
  if (expiryDate === null || expiryDate < today) {
    return isCancelled ? 'Active, will not renew' : 'Unlimited items and PDFs';
  }
  return `${isCancelled ? 'Ends' : 'Renews'} ${formatDate(expiryDate)}`;
}

interface PlanSummaryProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

function PlanSummary({ title, subtitle, children }: PlanSummaryProps): ReactElement {
  return (
    <XStack flexWrap="wrap" columnGap={8} alignItems="center" justifyContent="space-between">
      <View gap={2} flexShrink={1}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      {children}
    </XStack>
  );
}
