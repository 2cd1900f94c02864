// Defers a covered screen's derived lists until the screen is shown again.

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Records } from '../core/storage/records';
import { useRecords } from './useRecords';

/** Like `useRecords`, but keeps its identity while another screen covers this one. */
export function useRecordsWhileFocused(): Records {
  const latestRecords = useRecords();
  const isFocused = useIsFocused();
  const [focusedRecords, setFocusedRecords] = useState(latestRecords);
  if (isFocused && focusedRecords !== latestRecords) setFocusedRecords(latestRecords);
  return isFocused ? latestRecords : focusedRecords;
}
