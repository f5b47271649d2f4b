import { secondsInDay, secondsInWeek } from 'date-fns/constants';
import { isOnHold } from './hold';
import { canRun } from './ledger';
import { secondsEarned, secondsLeft } from './progress';
import { runAhead, runUntil } from './running';
import {
  paidSecondsPerShift,
  paidSecondsPerWeek,
  scheduledPaidSpans,
  shiftAt,
} from './schedule';
import { instantReaching, totalSeconds } from './spans';
import type { Item } from '../models/item';
import type { Ledger } from '../models/ledger';
import type { Schedule } from '../models/profile';
import type { OpenSession } from '../models/session';
import type { Instant, Moment, Zone } from '../models/time';

/** When an item will be earned; past the limit, nobody needs the date. */
export type Forecast = Instant | 'beyondLimit';

export const FORECAST_LIMIT_YEARS = 100;

function workThrough(
  schedule: Schedule,
  from: Instant,
  seconds: number,
  zone: Zone,
): Forecast {
  const weekly = paidSecondsPerWeek(schedule);
  if (seconds > weekly * 52 * FORECAST_LIMIT_YEARS) return 'beyondLimit';
  let left = seconds;
  for (let start = from; ; start += secondsInWeek) {
    const end = start + secondsInWeek;
    // Away from a clock change, any seven days pay the same.
    const isPlainWeek =
      zone.offsetAt(start - 2 * secondsInDay) ===
      zone.offsetAt(end + 2 * secondsInDay);
    if (isPlainWeek && left > weekly) {
      left -= weekly;
    } else {
      const paid = scheduledPaidSpans(schedule, { start, end }, zone);
      const earnedAt = instantReaching(paid, left);
      if (earnedAt !== null) return earnedAt;
      left -= totalSeconds(paid);
    }
  }
}

/** For seconds not begun on: as if they were the next ones worked. */
export function forecastSeconds(
  ledger: Ledger,
  seconds: number,
  { now, zone }: Moment,
): Forecast {
  const from = ledger.hold && isOnHold(ledger, now) ? ledger.hold.end : now;
  return workThrough(ledger.profile, from, seconds, zone);
}

function forecastRunning(
  ledger: Ledger,
  item: Item,
  running: OpenSession,
  moment: Moment,
): Forecast {
  const { zone } = moment;
  const shiftEnd = running.plannedEnd ?? shiftAt(ledger.profile, moment)?.end;
  const end = shiftEnd ?? moment.now;
  const run = runUntil(ledger, running, { now: end, zone });
  // Outside a shift, a manual session has no end to expect but its earning.
  const { earnedAt } = shiftEnd ? run : runAhead(ledger, running, zone);
  const left = secondsLeft(item, item.earnedSeconds + totalSeconds(run.paid));
  return earnedAt ?? workThrough(ledger.profile, end, left, zone);
}

/** Null for an item that is earned or in another currency. */
export function forecastItem(
  ledger: Ledger,
  item: Item,
  moment: Moment,
): Forecast | null {
  if (!canRun(item, ledger.profile)) return null;
  if (ledger.running?.itemId === item.id) {
    return forecastRunning(ledger, item, ledger.running, moment);
  }
  const left = secondsLeft(item, secondsEarned(ledger, item, moment));
  return forecastSeconds(ledger, left, moment);
}

export function costInShifts(seconds: number, schedule: Schedule): number {
  return seconds / paidSecondsPerShift(schedule);
}
