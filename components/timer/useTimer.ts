import { useApp } from '../../context/appStore';
import { useWords } from '../../context/useWords';
import { secondsEarned } from '../../data/progress';
import { timerStatus } from '../../data/timerStatus';
import { describeStatus } from '../../locales/describe';
import type { Item } from '../../models/item';

export function useSecondsEarned(item: Item): number {
  return useApp(({ ledger, moment }) => secondsEarned(ledger, item, moment));
}

export function useStatusLine(item: Item): string {
  const words = useWords();
  return useApp(({ ledger, moment }) =>
    describeStatus(
      words,
      timerStatus(ledger, item, moment),
      ledger.profile,
      moment,
    ),
  );
}
