// Holds the choices of the first step: the header row, the mapping and the destination.

import { useState } from 'react';

import {
  type Destination,
  suggestCollectionName,
  suggestDestination,
} from '../../core/spreadsheet/destination';
import { assignColumn, type Field, type Mapping } from '../../core/spreadsheet/fields';
import { guessMapping } from '../../core/spreadsheet/headers';
import type { SpreadsheetFile } from '../../core/spreadsheet/pickSpreadsheet';
import { createTable, type SheetTable } from '../../core/spreadsheet/table';
import { useAppCore } from '../../hooks/useAppCore';

export interface ImportDraft {
  table: SheetTable;
  mapping: Mapping;
  destination: Destination;
  suggestedName: string;
  hasChanges: boolean;
  setHasHeader: (hasHeader: boolean) => void;
  setColumnField: (columnIndex: number, field: Field | null) => void;
  setDestination: (destination: Destination) => void;
}

function createGuess(
  file: SpreadsheetFile,
  hasHeader?: boolean,
): Pick<ImportDraft, 'table' | 'mapping'> {
  const table = createTable(file.rows, hasHeader);
  return { table, mapping: guessMapping(table.columns) };
}

export function useImportDraft(
  file: SpreadsheetFile,
  collectionId: string | undefined,
): ImportDraft {
  const { getOperationContext } = useAppCore();
  const suggestedName = suggestCollectionName(file.name);
  const [guess, setGuess] = useState(() => createGuess(file));
  const [editedMapping, setEditedMapping] = useState<Mapping>();
  const [chosenDestination, setDestination] = useState<Destination>();
  const { table } = guess;
  const mapping = editedMapping ?? guess.mapping;

  function getDefaultDestination(): Destination {
    if (collectionId !== undefined) return { kind: 'existing', collectionId };
    return suggestDestination(getOperationContext(), table, mapping, suggestedName);
  }

  return {
    table,
    mapping,
    destination: chosenDestination ?? getDefaultDestination(),
    suggestedName,
    hasChanges: editedMapping !== undefined || chosenDestination !== undefined,
    setHasHeader(hasHeader) {
      setGuess(createGuess(file, hasHeader));
      setEditedMapping(undefined);
    },
    setColumnField: (columnIndex, field) =>
      setEditedMapping(assignColumn(mapping, columnIndex, field)),
    setDestination,
  };
}
