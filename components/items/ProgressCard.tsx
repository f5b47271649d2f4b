import { Text, View } from 'react-native';
import type { ReactNode } from 'react';
import { useApp, useMinuteMoment } from '../../context/appStore';
import { useWords } from '../../context/useWords';
import { forecastItem } from '../../data/forecast';
import { isInOwnCurrency } from '../../data/ledger';
import {
  amountEarned,
  fractionEarned,
  percentEarned,
  secondsLeft,
} from '../../data/progress';
import { describeForecast, describeShifts } from '../../locales/describe';
import { layout, type } from '../../styles/shared';
import MessageCard from '../MessageCard';
import StatTile from '../StatTile';
import Hero from '../hero/Hero';
import { useSecondsEarned, useStatusLine } from '../timer/useTimer';
import type { Item } from '../../models/item';

type ProgressCardProps = { item: Item };

export default function ProgressCard({ item }: ProgressCardProps): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const ledger = useApp(state => state.ledger);
  const moment = useMinuteMoment();
  const earned = useSecondsEarned(item);
  const status = useStatusLine(item);
  const forecast = forecastItem(ledger, item, moment);
  const price = format.money(item.price, item.currency);
  if (!isInOwnCurrency(item, ledger.profile))
    return (
      <MessageCard
        title={item.name}
        body={t('item.foreignPrice', {
          price,
          currency: ledger.profile.currency,
        })}
      />
    );
  return (
    <View style={layout.card}>
      <Text role="heading" style={[type.title, layout.centered]}>
        {item.name}
      </Text>
      <Hero
        fraction={fractionEarned(item, earned)}
        percent={percentEarned(item, earned)}
      />
      <Text style={[type.value, layout.centered]}>{status}</Text>
      <View style={layout.pair}>
        <StatTile
          label={t('item.earnedSoFar')}
          value={format.money(
            amountEarned(ledger, item, earned),
            item.currency,
          )}
          note={t('item.ofPrice', { price })}
        />
        <StatTile
          label={t('item.timeLeft')}
          value={format.stopwatch(secondsLeft(item, earned))}
        />
        <StatTile
          label={t('item.cost')}
          value={format.hours(item.neededSeconds)}
          note={describeShifts(words, item.neededSeconds, ledger.profile)}
        />
        <StatTile
          label={t('item.forecast')}
          value={
            forecast === null
              ? t('wishList.earned')
              : describeForecast(words, forecast, moment)
          }
          note={item.active || forecast === null ? undefined : t('item.ifNext')}
        />
      </View>
    </View>
  );
}
