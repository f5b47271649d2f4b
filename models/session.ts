import * as z from 'zod/mini';
import { instantSchema, spanSchema } from './time';

const sessionFields = {
  id: z.string(),
  itemId: z.string(),
  startedAt: instantSchema,
  source: z.enum(['manual', 'auto']),
  plannedEnd: z.nullable(instantSchema),
  /** Kept as instants, so that no later edit or journey moves them. */
  breaks: z.array(spanSchema),
};

export const sessionSchema = z.object({
  ...sessionFields,
  endedAt: instantSchema,
});

export const openSessionSchema = z.object({
  ...sessionFields,
  endedAt: z.null(),
  /** Breaks that start from here on follow the schedule in the phone's zone. */
  breaksKnownUntil: instantSchema,
});

export type Session = z.infer<typeof sessionSchema>;
export type OpenSession = z.infer<typeof openSessionSchema>;
