import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/Swipeable';
import type { ReactNode } from 'react';
import { useApp, useMinuteMoment } from '../../context/appStore';
import { removeItem } from '../../context/itemCommands';
import { useWords } from '../../context/useWords';
import { forecastItem } from '../../data/forecast';
import { isInOwnCurrency } from '../../data/ledger';
import { percentEarned, secondsEarned } from '../../data/progress';
import { describeForecast, describeShifts } from '../../locales/describe';
import { layout, type } from '../../styles/shared';
import { COLORS } from '../../styles/theme';
import Icon from '../Icon';
import Ring from '../hero/Ring';
import ItemRow from './ItemRow';
import type { Item } from '../../models/item';

type ItemCardProps = { item: Item };

const SWIPE_TO_DELETE = 96;

const styles = StyleSheet.create({
  bin: {
    ...layout.middle,
    backgroundColor: COLORS.error,
    borderRadius: 16,
    width: SWIPE_TO_DELETE,
  },
  percent: { ...type.label, fontSize: 11 },
});

function renderBin(): ReactNode {
  return (
    <View style={styles.bin}>
      <Icon name="trash-2" color={COLORS.onAccent} />
    </View>
  );
}

export default function ItemCard({ item }: ItemCardProps): ReactNode {
  const words = useWords();
  const { t, cta, format } = words;
  const navigation = useNavigation();
  const ledger = useApp(state => state.ledger);
  const moment = useMinuteMoment();
  const percent = useApp(state =>
    percentEarned(item, secondsEarned(state.ledger, item, state.moment)),
  );
  // A mouse swipe also ends in a press.
  const isSwiping = useRef(false);
  const forecast = forecastItem(ledger, item, moment);
  const hasHours = isInOwnCurrency(item, ledger.profile);
  const idleBadge = item.active ? t('wishList.active') : undefined;
  return (
    <ReanimatedSwipeable
      renderRightActions={renderBin}
      rightThreshold={SWIPE_TO_DELETE}
      onSwipeableOpen={() => removeItem(item)}
      onSwipeableOpenStartDrag={() => {
        isSwiping.current = true;
      }}
      onSwipeableClose={() => {
        isSwiping.current = false;
      }}
    >
      <Pressable
        role="button"
        accessibilityActions={[{ name: 'delete', label: cta('delete') }]}
        onAccessibilityAction={() => removeItem(item)}
        onPress={() => {
          if (!isSwiping.current)
            navigation.navigate('ItemDetail', { id: item.id });
        }}
        style={({ pressed }) => [
          layout.card,
          pressed && { backgroundColor: COLORS.divider },
        ]}
      >
        <ItemRow
          item={item}
          note={format.money(item.price, item.currency)}
          badge={item.state === 'earned' ? t('wishList.earned') : idleBadge}
        >
          {hasHours && (
            <Ring fraction={percent / 100} size={48}>
              <Text allowFontScaling={false} style={styles.percent}>
                {format.percent(percent)}
              </Text>
            </Ring>
          )}
        </ItemRow>
        <View style={layout.spread}>
          <Text style={[type.value, layout.shrink]}>
            {hasHours
              ? format.hours(item.neededSeconds)
              : t('item.enterPriceIn', { currency: ledger.profile.currency })}
          </Text>
          {forecast !== null && (
            <Text
              style={[type.note, layout.shrink]}
            >{`${describeShifts(words, item.neededSeconds, ledger.profile)} · ${describeForecast(words, forecast, moment)}`}</Text>
          )}
        </View>
      </Pressable>
    </ReanimatedSwipeable>
  );
}
