import type {
  StoreAppPurchase,
  StoreOffer,
  StorePurchase,
} from 'palascope-native';
import {z} from 'zod';

import {BillingError} from 'services/billing';

const ISO_PERIOD_PATTERN = /^P(\d+[YMWD])+$/;

const timestampMsSchema = z.number().positive().optional();

export const offersSchema: z.ZodType<StoreOffer[]> = z.array(
  z.object({
    productId: z.string(),
    offerToken: z.string().optional(),
    displayPrice: z.string().min(1),
    trialPeriod: z.string().regex(ISO_PERIOD_PATTERN).optional(),
    isTrialEligible: z.boolean(),
  }),
);

export const purchasesSchema: z.ZodType<StorePurchase[]> = z.array(
  z.object({
    productId: z.string(),
    state: z.enum(['purchased', 'pending', 'unverified']),
    unacknowledgedToken: z.string().min(1).optional(),
    expiresAtMs: timestampMsSchema,
    graceExpiresAtMs: timestampMsSchema,
    revokedAtMs: timestampMsSchema,
  }),
);

export const appPurchaseSchema: z.ZodType<StoreAppPurchase | undefined> = z
  .object({
    isVerified: z.boolean(),
    isProduction: z.boolean(),
    originalAppVersion: z.string(),
  })
  .optional();

/** Rejects with reason `offline` when `query` fails, and `refused` when its response is invalid. */
export async function parseResponse<Response>(
  query: Promise<Response>,
  schema: z.ZodType<Response>,
): Promise<Response> {
  const response = await query.catch((error: unknown) => {
    throw new BillingError('offline', String(error));
  });
  const result = schema.safeParse(response);
  if (!result.success) {
    throw new BillingError('refused', z.prettifyError(result.error));
  }
  return result.data;
}
