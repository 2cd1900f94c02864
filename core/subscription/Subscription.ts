// Tracks whether Plus is active.

import type { Services } from '../../services';
import { createObservable, type Observable, type Unsubscribe } from '../../utils/observable';

export class Subscription {
  private readonly services: Services;
  private readonly plusState = createObservable(false);

  constructor(services: Services) {
    this.services = services;
  }

  get isPlusActive(): Observable<boolean> {
    return this.plusState;
  }

  /** Refreshes the entitlement now and on each return to the foreground. */
  startRefreshing(): Unsubscribe {
    void this.refreshEntitlement();
    return this.services.system.subscribeToLifecycle((state) => {
      if (state === 'active') void this.refreshEntitlement();
    });
  }

  async refreshEntitlement(): Promise<void> {
    try {
      this.plusState.setValue((await this.services.billing.getEntitlement()).plusActive);
    } catch {
      // An error never revokes Plus.
    }
  }
}
