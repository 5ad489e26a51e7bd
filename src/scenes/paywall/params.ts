/** None: `useQuotaGate` holds the action that continues after a purchase. */
export type PaywallParams = undefined;
