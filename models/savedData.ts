import type { Ledger } from './ledger';
import type { Settings } from './settings';

export type SavedData = { ledger: Ledger; settings: Settings };

/** Why stored data did not open. */
export type LoadTrouble = 'damaged' | 'newer' | 'unreadable';
