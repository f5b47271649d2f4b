/* istanbul ignore file -- coverage counters do not exist in the extension */
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { WidgetProps } from './props';
import type { WidgetRuntime } from './runtime';

declare const {
  Gauge,
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
  tint,
  widgetURL,
}: WidgetRuntime;

/** All five widgets. iOS passes no props while it draws a placeholder. */
function ItemWidget(
  {
    accent = 'gray',
    onAccent = 'white',
    url = '',
    symbol = 'tag',
    title = '',
    progress,
  }: Partial<WidgetProps>,
  { widgetFamily, widgetContentMargins }: WidgetEnvironment,
): JSX.Element {
  'widget';

  const link = url ? [widgetURL(url)] : [];
  const onLockScreen = link.concat(containerBackground('clear', 'widget'));
  const label = (text: string, lines: number): JSX.Element => (
    <Text
      modifiers={[font({ size: 16, weight: 'semibold' }), lineLimit(lines)]}
    >
      {text}
    </Text>
  );
  const fitted = (text: string, size: number, isBold = false): JSX.Element => (
    <Text
      modifiers={[
        font({ size, weight: isBold ? 'bold' : 'medium' }),
        lineLimit(1),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );

  if (widgetFamily === 'accessoryInline') {
    // iOS cuts the line at its end, so the name comes last.
    const parts = progress ? [progress.percent, progress.left, title] : [title];
    return (
      <ZStack modifiers={onLockScreen}>
        <Text>{parts.join(' · ')}</Text>
      </ZStack>
    );
  }

  if (widgetFamily === 'accessoryCircular') {
    // The ring has room for the name's first letters, so VoiceOver gets it whole.
    const parts = progress ? [title, progress.percent, progress.left] : [title];
    const spoken = onLockScreen.concat(
      accessibilityElement('ignore'),
      accessibilityLabel(parts.join(', ')),
    );
    return (
      <ZStack modifiers={spoken}>
        <Gauge
          value={progress ? progress.fraction : 0}
          modifiers={[gaugeStyle('circularCapacity')]}
        />
        {progress ? (
          <VStack spacing={0} modifiers={[frame({ width: 42 })]}>
            <Text
              modifiers={[
                font({ size: 9 }),
                lineLimit(1),
                padding({ horizontal: 3 }),
              ]}
            >
              {title}
            </Text>
            {fitted(progress.percent, 14, true)}
            {fitted(progress.shortLeft, 9)}
          </VStack>
        ) : (
          <VStack spacing={0} modifiers={[frame({ width: 42 })]}>
            <Image systemName={symbol} size={14} />
            {fitted(title, 9)}
          </VStack>
        )}
      </ZStack>
    );
  }

  if (widgetFamily === 'accessoryRectangular') {
    return (
      <VStack alignment="leading" spacing={2} modifiers={onLockScreen}>
        <HStack spacing={4}>
          <Image systemName={symbol} size={12} />
          {label(title, progress ? 1 : 2)}
        </HStack>
        {progress && fitted(`${progress.percent} · ${progress.left}`, 14)}
        {progress && <ProgressView value={progress.fraction} />}
      </VStack>
    );
  }

  const isWide = widgetFamily === 'systemMedium';
  // Before iOS 17 a widget has neither margins nor a container background.
  const ground = widgetContentMargins
    ? [containerBackground(accent, 'widget')]
    : [padding({ all: 16 }), background(accent)];
  const card = [foregroundStyle(onAccent), tint(onAccent)].concat(ground, link);
  return (
    <VStack alignment="leading" spacing={4} modifiers={card}>
      <HStack alignment="firstTextBaseline">
        {label(title, 2)}
        <Spacer minLength={0} />
        <Image systemName={symbol} size={14} />
      </HStack>
      <Spacer minLength={0} />
      {progress && (
        <HStack alignment="firstTextBaseline">
          {fitted(progress.percent, 32, true)}
          <Spacer minLength={0} />
          {isWide && fitted(progress.left, 16, true)}
        </HStack>
      )}
      {progress && <ProgressView value={progress.fraction} />}
      {progress && fitted(isWide ? progress.status : progress.left, 14)}
    </VStack>
  );
}

export default ItemWidget;
