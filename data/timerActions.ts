import { holdUntil, liftHold } from './hold';
import { withActiveItem } from './itemActions';
import { isEarned, isInOwnCurrency, undecidedItem } from './ledger';
import { closeRunning, openRunning, planSession } from './running';
import { shiftAt } from './schedule';
import type { Action } from './ledger';
import type { Ledger } from '../models/ledger';
import type { Moment, Span } from '../models/time';

/** The shift whose auto-tracking Start would resume, if there is one. */
export function resumableShift(
  ledger: Ledger,
  moment: Moment,
): Span | undefined {
  const { profile } = ledger;
  return profile.autoTrack ? shiftAt(profile, moment) : undefined;
}

export function startTimer(itemId: string): Action {
  return (before, moment) => {
    const item = undecidedItem(before, itemId);
    if (!item) return 'gone';
    if (!isInOwnCurrency(item, before.profile)) return 'otherCurrency';
    if (isEarned(item, before.profile)) return 'alreadyEarned';

    const ledger = liftHold(withActiveItem(before, moment, itemId), moment.now);
    if (ledger.running) return ledger;
    const shift = resumableShift(ledger, moment);
    if (!shift && ledger.questioned) return 'answerFirst';
    const plan = planSession(ledger, moment, shift?.end ?? null);
    return openRunning(ledger, plan, moment.now);
  };
}

export function stopAndHold(ledger: Ledger, moment: Moment): Ledger {
  if (!ledger.running) return ledger;
  const end = ledger.running.plannedEnd ?? shiftAt(ledger.profile, moment)?.end;
  const stopped = closeRunning(ledger, moment);
  return end === undefined ? stopped : holdUntil(stopped, moment.now, end);
}

export function stopTimer(): Action {
  return stopAndHold;
}
