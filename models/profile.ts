import * as z from 'zod/mini';
import { amountSchema, currencySchema, decimalSchema } from './currency';

export const PAY_PERIODS = ['hour', 'month', 'year'] as const;
export const MAX_TAX_RATE_PCT = 90;

const clockTimeSchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

const paySchema = z.object({
  payAmount: amountSchema,
  payPeriod: z.enum(PAY_PERIODS),
  isGross: z.boolean(),
  taxRatePct: decimalSchema.check(
    z.refine(rate => Number(rate) <= MAX_TAX_RATE_PCT),
  ),
  currency: currencySchema,
});

const scheduleSchema = z.object({
  /** 0 is Sunday. */
  workDays: z.array(z.int().check(z.gte(0), z.lte(6))).check(z.minLength(1)),
  shiftStart: clockTimeSchema,
  shiftEnd: clockTimeSchema,
  breaks: z.array(
    z.object({ start: clockTimeSchema, minutes: z.int().check(z.positive()) }),
  ),
});

export const profileSchema = z.object({
  ...paySchema.shape,
  ...scheduleSchema.shape,
  autoTrack: z.boolean(),
});

export type Pay = z.infer<typeof paySchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type Profile = z.infer<typeof profileSchema>;

/** Stands in until onboarding ends, and gives its Schedule step a start. */
export const STARTER_PROFILE: Profile = {
  payAmount: '1',
  payPeriod: 'month',
  isGross: false,
  taxRatePct: '0',
  currency: 'USD',
  workDays: [1, 2, 3, 4, 5],
  shiftStart: '09:00',
  shiftEnd: '17:00',
  breaks: [],
  autoTrack: false,
};
