// The operation that ends onboarding.

import type { ChangeSet } from '../storage/changeSet';
import { createCollection } from './collections';
import type { OperationContext } from './operation';

/** One change set, so that a failed write cannot store the collection without `onboarded`. */
export function completeOnboarding(context: OperationContext, collectionName: string): ChangeSet {
  return {
    ...createCollection(context, { id: context.createId(), name: collectionName }),
    settings: { onboarded: true },
  };
}
