import { at, DAY_WORKER, span } from '../../testing/week';
import { emptyLedger } from '../ledger';
import zoneNamed from '../zone';
import {
  instantDraftOf,
  likelyMissedSession,
  readInstantDraft,
} from './sessionForm';

const zone = zoneNamed('Europe/Berlin');

test('shows and reads times on the zone’s wall clock', () => {
  expect(instantDraftOf(at('2027-01-11T23:30:00Z'), zone)).toEqual({
    date: '2027-01-12',
    time: '00:30',
  });
  expect(
    readInstantDraft({ date: '2027-01-12', time: '22:00' }, 0, zone).value,
  ).toBe(at('2027-01-12T21:00:00Z'));
});

test('an unchanged time keeps its seconds and its side of a repeated hour', () => {
  const stored = at('2027-10-31T01:30:45Z');
  const draft = { date: '2027-10-31', time: '02:30' };
  expect(readInstantDraft(draft, stored, zone).value).toBe(stored);
  expect(
    readInstantDraft({ ...draft, time: '02:31' }, stored, zone).value,
  ).toBe(at('2027-10-31T00:31:00Z'));
});

test.each([
  ['', '09:00'],
  ['0020-01-12', '09:00'],
  ['2027-01-12', ''],
])('refuses the half-filled "%s" "%s"', (date, time) => {
  expect(readInstantDraft({ date, time }, 0, zone)).toEqual({
    ok: false,
    problem: { cause: 'noDate' },
  });
});

test.each([
  ['Tue 20:00', 'Tue 09:00', 'Tue 17:30'],
  ['Tue 10:15', 'Tue 09:00', 'Tue 10:15'],
  ['Sun 12:00', 'Fri 09:00', 'Fri 17:30'],
])('on %s, suggests the untracked %s to %s', (now, start, end) => {
  expect(
    likelyMissedSession(emptyLedger(DAY_WORKER, 0), { now: at(now), zone }),
  ).toEqual(span(start, end));
});
