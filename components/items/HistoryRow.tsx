import { Text, View } from 'react-native';
import type { ReactNode } from 'react';
import { appStore } from '../../context/appStore';
import { useWords } from '../../context/useWords';
import { dayOf } from '../../data/wallClock';
import { layout, type } from '../../styles/shared';
import ItemRow from './ItemRow';
import type { Item } from '../../models/item';

type HistoryRowProps = { item: Item };

export default function HistoryRow({ item }: HistoryRowProps): ReactNode {
  const { t, format } = useWords();
  const { now, zone } = appStore.getState().moment;
  const date = format.date(dayOf(item.closedAt ?? now, zone), dayOf(now, zone));
  return (
    <View accessible style={layout.card}>
      <ItemRow
        item={item}
        note={`${format.money(item.price, item.currency)} · ${date}`}
        badge={t(
          item.state === 'bought' ? 'history.bought' : 'history.skipped',
        )}
      >
        <Text style={type.value}>{format.hours(item.neededSeconds)}</Text>
      </ItemRow>
    </View>
  );
}
