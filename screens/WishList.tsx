import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import MessageCard from '../components/MessageCard';
import Page from '../components/Page';
import RowGap from '../components/RowGap';
import ItemCard from '../components/items/ItemCard';
import ActiveItemCard from '../components/timer/ActiveItemCard';
import LongSessionPrompt from '../components/timer/LongSessionPrompt';
import Prompts from '../components/timer/Prompts';
import ShiftStrip from '../components/timer/ShiftStrip';
import { appStore, useApp } from '../context/appStore';
import { selectPremium } from '../context/createAppStore';
import { useWords } from '../context/useWords';
import { activeItem, canAddItem } from '../data/ledger';
import { layout } from '../styles/shared';
import type { Item } from '../models/item';

function renderItem({ item }: { item: Item }): ReactElement {
  // The key keeps a recycled row from inheriting another's swipe.
  return <ItemCard key={item.id} item={item} />;
}

export default function WishList(): ReactNode {
  const { t, cta } = useWords();
  const navigation = useNavigation();
  const items = useApp(state => state.ledger.items);
  const active = useApp(state => activeItem(state.ledger));
  const add = (): void => {
    const state = appStore.getState();
    if (canAddItem(state.ledger, selectPremium(state)))
      navigation.navigate('ItemEditor');
    else navigation.navigate('Paywall');
  };
  if (!active)
    return (
      <Page title={t('tabs.wishList')}>
        <MessageCard
          title={t('wishList.emptyTitle')}
          body={t('wishList.emptyBody')}
        >
          <Button label={cta('add')} onPress={add} />
        </MessageCard>
        <LongSessionPrompt />
      </Page>
    );
  return (
    <Page
      isList
      title={t('tabs.wishList')}
      actions={<IconButton icon="plus" label={cta('add')} onPress={add} />}
    >
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.id}
        ItemSeparatorComponent={RowGap}
        contentContainerStyle={layout.content}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={layout.listHeader}>
            <ActiveItemCard item={active} />
            <Prompts />
            <ShiftStrip />
          </View>
        }
      />
    </Page>
  );
}
