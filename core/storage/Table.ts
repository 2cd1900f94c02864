// One table in memory, indexed by id and by parent id.

import type { BaseRecord } from '../records/types';

/** Returned arrays are never mutated, so their identity changes exactly when their content does. */
export interface TableReader<Row> {
  readonly rowCount: number;
  getById(id: string | null | undefined): Row | undefined;
  getAll(): readonly Row[];
  /** Returns a collection's items, or an item's photos, events, values or reminders. */
  getByParent(parentId: string): readonly Row[];
}

const NO_ROWS: readonly never[] = [];

/** The new state of a parent's changed rows, by id. Null marks a row that has left the parent. */
type RowChanges<Row> = Map<string, Row | null>;

export class Table<Row extends BaseRecord> implements TableReader<Row> {
  private readonly getParentId: (row: Row) => string | null;
  private allRows: readonly Row[] | undefined;
  // Each index is built on first use, since launch needs only a few of them.
  private idIndex: Map<string, Row> | undefined;
  private parentIndex: Map<string | null, Row[]> | undefined;

  constructor(rows: readonly Row[], getParentId: (row: Row) => string | null) {
    this.getParentId = getParentId;
    this.allRows = rows;
  }

  get rowCount(): number {
    return this.allRows?.length ?? this.getIdIndex().size;
  }

  getById(id: string | null | undefined): Row | undefined {
    return id ? this.getIdIndex().get(id) : undefined;
  }

  getAll(): readonly Row[] {
    this.allRows ??= Array.from(this.getIdIndex().values());
    return this.allRows;
  }

  getByParent(parentId: string): readonly Row[] {
    return this.getParentIndex().get(parentId) ?? NO_ROWS;
  }

  /** Applies `upserts`, then `deletedIds`. Applying the same changes again changes nothing. */
  applyChanges(upserts: readonly Row[], deletedIds: readonly string[]): void {
    const rowsById = this.getIdIndex();
    const changesByParentId = new Map<string | null, RowChanges<Row>>();
    const recordChange = (row: Row, newState: Row | null): void => {
      const parentId = this.getParentId(row);
      const changes = changesByParentId.get(parentId) ?? new Map();
      changesByParentId.set(parentId, changes.set(row.id, newState));
    };

    for (const row of upserts) {
      const storedRow = rowsById.get(row.id);
      if (storedRow) recordChange(storedRow, null);
      recordChange(row, row);
      rowsById.set(row.id, row);
    }
    for (const id of deletedIds) {
      const storedRow = rowsById.get(id);
      if (storedRow) recordChange(storedRow, null);
      rowsById.delete(id);
    }
    if (this.parentIndex) {
      for (const [parentId, changes] of changesByParentId) this.updateSiblings(parentId, changes);
    }
    this.allRows = undefined;
  }

  private getIdIndex(): Map<string, Row> {
    if (!this.idIndex) {
      this.idIndex = new Map();
      for (const row of this.allRows ?? []) this.idIndex.set(row.id, row);
    }
    return this.idIndex;
  }

  private getParentIndex(): Map<string | null, Row[]> {
    this.parentIndex ??= groupByParent(this.getAll(), this.getParentId);
    return this.parentIndex;
  }

  /** Replaces and removes changed rows in place, and appends the new ones. */
  private updateSiblings(parentId: string | null, changes: RowChanges<Row>): void {
    const rowsByParentId = this.getParentIndex();
    const siblings: Row[] = [];
    for (const storedRow of rowsByParentId.get(parentId) ?? []) {
      const newState = changes.get(storedRow.id);
      if (newState !== undefined) changes.delete(storedRow.id);
      if (newState !== null) siblings.push(newState ?? storedRow);
    }
    for (const addedRow of changes.values()) if (addedRow) siblings.push(addedRow);

    if (siblings.length > 0) rowsByParentId.set(parentId, siblings);
    else rowsByParentId.delete(parentId);
  }
}

function groupByParent<Row>(
  rows: readonly Row[],
  getParentId: (row: Row) => string | null,
): Map<string | null, Row[]> {
  const rowsByParentId = new Map<string | null, Row[]>();
  // Siblings are mostly adjacent, so the previous row's group usually saves a lookup.
  let siblings: Row[] | undefined;
  let siblingsParentId: string | null = null;
  // An index loop is faster than an iterator without a JIT compiler.
  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index] as Row;
    const parentId = getParentId(row);
    if (!siblings || parentId !== siblingsParentId) {
      siblings = rowsByParentId.get(parentId) ?? [];
      siblingsParentId = parentId;
      rowsByParentId.set(parentId, siblings);
    }
    siblings.push(row);
  }
  return rowsByParentId;
}
