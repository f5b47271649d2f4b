import { secondsInHour, secondsInWeek } from 'date-fns/constants';
import { accept, refuse } from '../../models/outcome';
import { shiftsIn } from '../schedule';
import { recordedSpans } from '../sessions';
import { clip, subtract } from '../spans';
import { fromUtcDate, instantOf, toUtcDate, wallTimeOf } from '../wallClock';
import type { Ledger } from '../../models/ledger';
import type { Outcome } from '../../models/outcome';
import type { Instant, Moment, Span, Zone } from '../../models/time';
import type { FieldProblem } from './problem';

/** "2027-01-12" and "22:00", either empty while a browser's field is half filled. */
export type InstantDraft = { date: string; time: string };

export function instantDraftOf(instant: Instant, zone: Zone): InstantDraft {
  const wall = wallTimeOf(instant, zone);
  return { date: toUtcDate(wall).toISOString().slice(0, 10), time: wall.time };
}

/** Left unchanged, a time keeps its seconds and its side of a repeated hour. */
export function readInstantDraft(
  { date, time }: InstantDraft,
  stored: Instant,
  zone: Zone,
): Outcome<Instant, FieldProblem> {
  const before = instantDraftOf(stored, zone);
  if (date === before.date && time === before.time) return accept(stored);
  // A year that is still being typed reads as 0002, then 0020.
  if (!/^[1-9]\d{3}-/.test(date) || !time) return refuse({ cause: 'noDate' });
  return accept(instantOf(fromUtcDate(new Date(`${date}T${time}:00Z`)), zone));
}

/** The latest untracked part of a shift, or else the latest free hour. */
export function likelyMissedSession(
  ledger: Ledger,
  { now, zone }: Moment,
): Span {
  const end = Math.min(now, ledger.running?.startedAt ?? now);
  const week = { start: end - secondsInWeek, end };
  const free = subtract(week, recordedSpans(ledger, week.start));
  const isWorthAdding = (span: Span): boolean => span.end - span.start >= 60;
  const scheduled = shiftsIn(ledger.profile, week, zone)
    .flatMap(shift => clip(free, shift))
    .findLast(isWorthAdding);
  const gap = free.findLast(isWorthAdding) ?? week;
  return (
    scheduled ?? { ...gap, start: Math.max(gap.start, gap.end - secondsInHour) }
  );
}
