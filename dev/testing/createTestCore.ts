// Sets up the real core on fake services.

import { createAppCore } from '../../core/appCore';
import type { Dataset } from '../../core/storage/records';
import { seedStore } from '../data/seedStore';
import { createFakeServices, type FakeServiceOptions } from '../fakes/createFakeServices';
import { createFakeJpeg } from '../fakes/fakeImages';

export interface TestOptions extends FakeServiceOptions {
  /** The records of an onboarded user. Each photo gets a file. If absent, it is a first launch. */
  dataset?: Partial<Dataset>;
}

export function createTestServices({ dataset, ...serviceOptions }: TestOptions = {}) {
  const services = createFakeServices(serviceOptions);
  if (dataset) seedStore(services, dataset);
  for (const { filePath } of dataset?.photos ?? []) {
    services.files.writeBytes(filePath, createFakeJpeg(filePath));
  }
  return services;
}

/** Call `createAppCore(services)` again to relaunch on the same stored data. */
export async function createTestCore(options: TestOptions = {}) {
  const services = createTestServices(options);
  const core = createAppCore(services);
  await core.subscription.refreshEntitlement();
  return { core, services, getRecords: core.repository.records.getValue };
}
