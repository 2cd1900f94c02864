// Reads and updates the record of exports, and words the last one.

import { EXPORT_HISTORY, type ExportHistory } from '../../core/backup/exportHistory';
import { useFormatter } from '../../hooks/useAppCore';
import { usePreference } from '../../hooks/usePreference';
import { getLocalDate } from '../../utils/calendarDates';

interface ExportHistoryState {
  history: ExportHistory;
  /** "Last export Jan 4, 2027" or "Not exported yet". */
  lastExportText: string;
  updateHistory: (changes: ExportHistory) => void;
}

export function useExportHistory(): ExportHistoryState {
  const [history, setHistory] = usePreference(EXPORT_HISTORY);
  const { formatDate } = useFormatter();
  const { exportedAt } = history;
  return {
    history,
    lastExportText: exportedAt
      ? `Last export ${formatDate(getLocalDate(new Date(exportedAt)))}`
      : 'Not exported yet',
    updateHistory: (changes) => setHistory({ ...history, ...changes }),
  };
}
