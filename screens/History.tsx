import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import LeadCard from '../components/LeadCard';
import MessageCard from '../components/MessageCard';
import Page from '../components/Page';
import RowGap from '../components/RowGap';
import HistoryRow from '../components/items/HistoryRow';
import { useApp } from '../context/appStore';
import { useWords } from '../context/useWords';
import { secondsSaved } from '../data/progress';
import { layout } from '../styles/shared';
import type { Item } from '../models/item';

function renderItem({ item }: { item: Item }): ReactElement {
  return <HistoryRow item={item} />;
}

export default function History(): ReactNode {
  const { t, format } = useWords();
  const history = useApp(state => state.ledger.history);
  const newestFirst = useMemo(() => [...history].reverse(), [history]);
  const skipped = history.filter(item => item.state === 'skipped').length;
  return (
    <Page isList title={t('tabs.history')}>
      <FlashList
        data={newestFirst}
        renderItem={renderItem}
        keyExtractor={item => item.id}
        ItemSeparatorComponent={RowGap}
        contentContainerStyle={layout.content}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <MessageCard
            title={t('history.emptyTitle')}
            body={t('history.emptyBody')}
          />
        }
        ListHeaderComponent={
          <View style={layout.listHeader}>
            <LeadCard
              label={t('history.saved')}
              figure={format.hours(secondsSaved(history))}
              note={t('history.counts', {
                skipped: format.number(skipped),
                bought: format.number(history.length - skipped),
              })}
            />
          </View>
        }
      />
    </Page>
  );
}
