// The time limits and store products of the subscription.

export const STORE_TIMEOUT_MS = 15_000;
export const OFFLINE_TRUST_DAY_COUNT = 30;

/** Two products in one subscription group. */
export const APP_STORE_PRODUCT_IDS = ['vitrine_plus_yearly', 'vitrine_plus_monthly'] as const;
/** One product with a yearly and a monthly base plan. */
export const PLAY_PRODUCT_IDS = ['vitrine_plus'] as const;
