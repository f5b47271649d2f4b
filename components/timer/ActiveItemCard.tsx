import { StyleSheet, Text, View } from 'react-native';
import type { ReactNode } from 'react';
import { useApp } from '../../context/appStore';
import { useWords } from '../../context/useWords';
import { canRun } from '../../data/ledger';
import { fractionEarned, secondsLeft } from '../../data/progress';
import { type } from '../../styles/shared';
import { COLORS, track } from '../../styles/theme';
import LeadCard from '../LeadCard';
import TimerButtons from './TimerButtons';
import { useSecondsEarned, useStatusLine } from './useTimer';
import type { Item } from '../../models/item';

type ActiveItemCardProps = { item: Item };

const styles = StyleSheet.create({
  bar: {
    backgroundColor: track(COLORS.onAccent),
    borderRadius: 4,
    height: 8,
    overflow: 'hidden',
  },
  fill: { backgroundColor: COLORS.onAccent, height: 8 },
});

export default function ActiveItemCard({
  item,
}: ActiveItemCardProps): ReactNode {
  const { t, format } = useWords();
  const earned = useSecondsEarned(item);
  const status = useStatusLine(item);
  const isRunnable = useApp(({ ledger }) => canRun(item, ledger.profile));
  const idleFigure = item.state === 'earned' ? t('wishList.earned') : undefined;
  return (
    <LeadCard
      label={item.name}
      figure={
        isRunnable ? format.stopwatch(secondsLeft(item, earned)) : idleFigure
      }
      note={isRunnable ? t('wishList.leftToEarn') : undefined}
    >
      {isRunnable && (
        <View style={styles.bar}>
          <View
            style={[
              styles.fill,
              { width: `${fractionEarned(item, earned) * 100}%` },
            ]}
          />
        </View>
      )}
      <Text style={type.onAccent}>{status}</Text>
      <TimerButtons item={item} look="light" />
    </LeadCard>
  );
}
