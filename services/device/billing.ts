// Reports the store as unavailable.

import type { Billing } from '../billing';

export function createDeviceBilling(): Billing {
  const rejectCall = (): Promise<never> => Promise.reject(new Error('Store is unavailable'));
  return {
    getPlans: rejectCall,
    purchase: rejectCall,
    restore: rejectCall,
    getEntitlement: rejectCall,
  };
}
