// After a recovery, says what was restored before the app opens.

import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { RECOVERY_REPORT, type RecoveryReport } from '../../core/storage/recovery';
import { useFormatter } from '../../hooks/useAppCore';
import { usePreference } from '../../hooks/usePreference';
import { getLocalDate } from '../../utils/calendarDates';
import type { Formatter } from '../../utils/formatter';
import { RecoveryLayout } from './RecoveryLayout';

export function RecoveryReportGate({ children }: { children: ReactNode }): ReactNode {
  const [report, setReport] = usePreference(RECOVERY_REPORT);
  const formatter = useFormatter();
  if (!report) return children;

  return (
    <RecoveryLayout
      icon="refresh-outline"
      tint="green"
      title="Your records were restored"
      message={describeRecovery(report, formatter)}
    >
      <Button label="Continue" onPress={() => setReport(null)} />
    </RecoveryLayout>
  );
}

function describeRecovery(
  { checkpointedAt, replayedEntryCount, lostEntryCount }: RecoveryReport,
  { formatCount, formatDate }: Formatter,
): string {
  const source = checkpointedAt
    ? `went back to its safety copy from ${formatDate(getLocalDate(new Date(checkpointedAt)))}`
    : 'rebuilt them from your saved changes';
  const laterChanges =
    checkpointedAt && replayedEntryCount > 0
      ? ` and added ${formatCount(replayedEntryCount, 'later change')}`
      : '';
  const loss =
    lostEntryCount > 0
      ? `${formatCount(lostEntryCount, 'change')} couldn’t be recovered.`
      : 'Your latest changes may be missing.';
  return `Some data on this phone was damaged, so Vitrine ${source}${laterChanges}. ${loss} Check your records, then export them.`;
}
