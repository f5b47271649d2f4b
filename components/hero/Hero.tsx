import { StyleSheet, Text, View } from 'react-native';
import type { ReactNode } from 'react';
import { useAccent, useApp } from '../../context/appStore';
import { useWords } from '../../context/useWords';
import { LARGE_TEXT_SCALE, layout, type } from '../../styles/shared';
import { track } from '../../styles/theme';
import Ring from './Ring';

type HeroProps = { fraction: number; percent: number };

const SIZE = 168;
const BLOCKS = Array.from({ length: 100 }, (_, index) => index);

const styles = StyleSheet.create({
  hero: { ...layout.row, flexWrap: 'wrap', justifyContent: 'center' },
  jar: {
    borderRadius: 32,
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
    height: SIZE,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    width: 120,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 2, width: SIZE },
  block: { borderRadius: 3, height: 15, width: 15 },
});

export default function Hero({ fraction, percent }: HeroProps): ReactNode {
  const { t, format } = useWords();
  const accent = useAccent();
  const heroStyle = useApp(state => state.settings.heroStyle);
  const figure = (
    <Text maxFontSizeMultiplier={LARGE_TEXT_SCALE} style={type.figure}>
      {format.percent(percent)}
    </Text>
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('item.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.hero}
    >
      {heroStyle === 'jar' && (
        <View style={[styles.jar, { backgroundColor: track(accent) }]}>
          <View style={{ backgroundColor: accent, height: fraction * SIZE }} />
        </View>
      )}
      {heroStyle === 'blocks' && (
        <View style={styles.grid}>
          {BLOCKS.map(block => (
            <View
              key={block}
              style={[
                styles.block,
                { backgroundColor: block < percent ? accent : track(accent) },
              ]}
            />
          ))}
        </View>
      )}
      {heroStyle === 'ring' ? (
        <Ring fraction={fraction} size={SIZE}>
          {figure}
        </Ring>
      ) : (
        figure
      )}
    </View>
  );
}
