// Writes a data set into the store, as if the user had entered it after onboarding.

import { getInitialSettings } from '../../core/appCore';
import type { Dataset } from '../../core/storage/records';
import { Repository } from '../../core/storage/Repository';
import type { Services } from '../../services';

export function seedStore(services: Services, dataset: Partial<Dataset>): void {
  const repository = new Repository(services, getInitialSettings(services.system.locale));
  repository.commitChangeSet({ upserts: dataset, settings: { onboarded: true } });
  repository.writeCheckpoint();
}
