/** A value, or the reason why there is none. */
export type Outcome<Value, Problem> =
  { ok: true; value: Value } | { ok: false; problem: Problem };

export function accept<Value>(value: Value): Outcome<Value, never> {
  return { ok: true, value };
}

export function refuse<const Problem>(
  problem: Problem,
): Outcome<never, Problem> {
  return { ok: false, problem };
}

export function problemOf<Problem>(
  outcome: Outcome<unknown, Problem>,
): Problem | undefined {
  return outcome.ok ? undefined : outcome.problem;
}
