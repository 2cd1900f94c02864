// Explains why Plus no longer applies, to someone who has had it.

import type { PlanStatus } from '../../core/subscription/planStatus';

export const PLAN_NOTES: Partial<Record<PlanStatus, string>> = {
  lapsed: 'Your Plus has ended. You can still view, edit and export everything.',
  unconfirmed: 'To confirm your Plus, go online and check this phone’s date.',
};
