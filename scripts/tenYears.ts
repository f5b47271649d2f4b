import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { emptyLedger } from '../data/ledger';
import { secondsNeeded } from '../data/rate';
import { breaksIn } from '../data/schedule';
import { paidSecondsOf } from '../data/sessions';
import { clip } from '../data/spans';
import { weekdayOf } from '../data/wallClock';
import zoneNamed from '../data/zone';
import { DEFAULT_SETTINGS } from '../models/settings';
import createArchive from '../storage/archive';
import memoryStorage from './memoryStorage';
import type { Day } from '../data/wallClock';
import type { Item } from '../models/item';
import type { Profile } from '../models/profile';
import type { SavedData } from '../models/savedData';
import type { Session } from '../models/session';
import type { Instant } from '../models/time';

const DECIDED_ITEMS = 1000;
const OPEN_ITEMS = 50;
const WORK_DAYS = 2500;
const SESSIONS_A_DAY = 2;
const SHIFT_START = 9 * secondsInHour;
const SHIFT_SECONDS = 8.5 * secondsInHour;

const PROFILE: Profile = {
  payAmount: '18',
  payPeriod: 'hour',
  isGross: false,
  taxRatePct: '0',
  currency: 'EUR',
  workDays: [1, 2, 3, 4, 5],
  shiftStart: '09:00',
  shiftEnd: '17:30',
  breaks: [
    { start: '11:00', minutes: 15 },
    { start: '14:00', minutes: 30 },
  ],
  autoTrack: false,
};

const NAMES = [
  'Noise-cancelling over-ear headphones, midnight blue',
  'Waterproof trail running shoes, size 41',
  'Cast-iron casserole with lid, 26 cm',
  'Merino base layer',
  'Espressomaschine mit Mahlwerk und Milchaufschäumer',
  'Weekend in Lisbon',
  'Lampe de bureau articulée en laiton',
];

function link(host: string, id: number): string {
  return `https://${host}/products/${id}?`.padEnd(300, 'variant=41&colour=a7&');
}

function openItem(id: number, createdAt: Instant): Item {
  const price = `${600 + ((id * 37) % 900)}.9`;
  return {
    id: String(id),
    name: `${NAMES[id % NAMES.length]} (${id})`,
    price,
    currency: PROFILE.currency,
    url: link('shop.example', id),
    imageUrl: null,
    createdAt,
    earnedSeconds: 0,
    neededSeconds: secondsNeeded(price, PROFILE),
    state: 'wanted',
    active: false,
    closedAt: null,
  };
}

function workedOn(id: number, sessions: Session[]): Item {
  return {
    ...openItem(id, sessions[0]?.startedAt ?? 0),
    earnedSeconds: sessions.reduce((sum, one) => sum + paidSecondsOf(one), 0),
  };
}

function decidedItem(id: number, sessions: Session[]): Item {
  const item = workedOn(id, sessions);
  const cents = (item.earnedSeconds * Number(PROFILE.payAmount)) / 36;
  const price = String(Math.floor(cents) / 100);
  return {
    ...item,
    price,
    neededSeconds: secondsNeeded(price, PROFILE),
    imageUrl: link('images.example', id),
    state: id % 3 === 0 ? 'skipped' : 'bought',
    closedAt: sessions.at(-1)?.endedAt ?? 0,
  };
}

function workDaysBefore(now: Instant): Day[] {
  const days: Day[] = [];
  const yesterday = Math.floor(now / secondsInDay) - 1;
  for (let day = yesterday; days.length < WORK_DAYS; day -= 1) {
    if (PROFILE.workDays.includes(weekdayOf(day))) days.push(day);
  }
  return days.reverse();
}

/** Every shift, cut into equal sessions that belong to no item yet. */
function workedTime(now: Instant, scale: number): Session[] {
  const length = SESSIONS_A_DAY * scale;
  const seconds = Math.floor(SHIFT_SECONDS / length);
  return workDaysBefore(now).flatMap(day => {
    const start = day * secondsInDay + SHIFT_START;
    const shift = { start, end: start + SHIFT_SECONDS };
    const breaks = breaksIn(PROFILE, shift, zoneNamed('UTC'));
    return Array.from({ length }, (_, index): Session => {
      const startedAt = start + index * seconds;
      const endedAt = startedAt + seconds;
      return {
        id: '',
        itemId: '',
        startedAt,
        endedAt,
        source: 'auto',
        plannedEnd: shift.end,
        breaks: clip(breaks, { start: startedAt, end: endedAt }),
      };
    });
  });
}

/** Onboarded, with one item that nothing has been earned on. */
export function firstDay(now: Instant): SavedData {
  const items = [{ ...openItem(1, now), active: true }];
  return {
    ledger: { ...emptyLedger(PROFILE, now), items, nextId: 2 },
    settings: { ...DEFAULT_SETTINGS, onboarded: true },
  };
}

/** Ten years of heavy use, with no session folded; a scale packs more in. */
export function tenYears(now: Instant, scale = 1): SavedData {
  const { ledger, settings } = firstDay(now);
  const activeId = DECIDED_ITEMS * scale + 1;
  const firstSessionId = activeId + OPEN_ITEMS * scale;

  const byItem = Array.from({ length: activeId }, (): Session[] => []);
  const sessions = workedTime(now, scale).map((worked, index, all) => {
    const place = Math.floor((index * activeId) / all.length);
    const id = String(firstSessionId + index);
    const session = { ...worked, id, itemId: String(place + 1) };
    byItem[place]?.push(session);
    return session;
  });

  const active = { ...workedOn(activeId, byItem.pop() ?? []), active: true };
  const waiting = Array.from({ length: OPEN_ITEMS * scale - 1 }, (_, index) =>
    openItem(activeId + 1 + index, active.createdAt),
  );
  return {
    settings,
    ledger: {
      ...ledger,
      items: [active, ...waiting],
      history: byItem.map((own, index) => decidedItem(index + 1, own)),
      sessions,
      nextId: firstSessionId + sessions.length,
    },
  };
}

/** The keys and values that the app stores for the data. */
export async function toEntries(data: SavedData): Promise<Map<string, string>> {
  const entries = new Map<string, string>();
  await createArchive(memoryStorage(entries)).save(data);
  return entries;
}
