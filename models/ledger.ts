import * as z from 'zod/mini';
import { itemSchema } from './item';
import { profileSchema } from './profile';
import { openSessionSchema, sessionSchema } from './session';
import { instantSchema, spanSchema } from './time';

export const ledgerSchema = z.object({
  profile: profileSchema,
  /** Undecided items, oldest first. */
  items: z.array(itemSchema),
  /** Decided items, in the order of their decision. */
  history: z.array(itemSchema),
  /** Credited sessions, in order of time and never overlapping. */
  sessions: z.array(sessionSchema),
  running: z.nullable(openSessionSchema),
  /** A manual session of over 16 h, uncredited until the user answers. */
  questioned: z.nullable(sessionSchema),
  /** Keeps auto-track from starting again after a Stop. */
  hold: z.nullable(spanSchema),
  /** Recent time that the user removed, dismissed or held: never offered. */
  waived: z.array(spanSchema),
  /** When the schedule or the auto-track switch last changed. */
  offersSince: instantSchema,
  nextId: z.int(),
});

/** Everything that the earning rules read and write. */
export type Ledger = z.infer<typeof ledgerSchema>;
