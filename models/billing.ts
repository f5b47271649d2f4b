import * as z from 'zod/mini';
import { instantSchema } from './time';

export const PLANS = ['monthly', 'yearly', 'lifetime'] as const;

export const planSchema = z.enum(PLANS);

export const entitlementSchema = z.object({
  premium: z.boolean(),
  productId: z.nullable(planSchema),
  expiresAt: z.nullable(instantSchema),
  checkedAt: instantSchema,
});

export type Plan = (typeof PLANS)[number];
export type Entitlement = z.infer<typeof entitlementSchema>;

export type StoreProduct = {
  id: Plan;
  /** Already localized, as app stores give it. */
  price: string;
  trialEligible: boolean;
};

export const TRIAL_DAYS = 7;

/** A call rejects with an Error of this name when the user backs out. */
export const CANCELLED = 'PurchaseCancelled';

export type Billing = {
  getProducts: () => Promise<StoreProduct[]>;
  purchase: (productId: Plan) => Promise<Entitlement>;
  restore: () => Promise<Entitlement | null>;
  getEntitlement: () => Promise<Entitlement>;
};
