// Builds in-memory records without a store, for tests and benchmarks of functions that only read.

import { createTables, type Dataset, type Records } from '../../core/storage/records';

export function buildRecords(dataset: Partial<Dataset>, defaultCurrency = 'USD'): Records {
  return { ...createTables(dataset), settings: { defaultCurrency, onboarded: true } };
}
