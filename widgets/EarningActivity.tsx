/* istanbul ignore file -- coverage counters do not exist in the extension */
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { JSX } from 'react';
import type { ActivityProps, Sweep } from './props';
import type { WidgetRuntime } from './runtime';

declare const {
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
}: WidgetRuntime;

/** The Live Activity, on the Lock Screen and in the Dynamic Island. */
function EarningActivity(
  { accent, onAccent, title, face, staleFace }: ActivityProps,
  { isStale }: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';

  const shown = isStale ? staleFace : face;
  if (!shown) return { banner: <Image systemName="tag" /> };
  const { symbol, status, caption, figure, bar } = shown;

  const interval = ({ from, to }: Sweep): { lower: Date; upper: Date } => ({
    lower: new Date(from),
    upper: new Date(to),
  });
  const name = (
    <Text modifiers={[font({ size: 16, weight: 'semibold' }), lineLimit(1)]}>
      {title}
    </Text>
  );
  const note = (text: string): JSX.Element => (
    <Text
      modifiers={[font({ size: 14 }), lineLimit(1), minimumScaleFactor(0.6)]}
    >
      {text}
    </Text>
  );
  const clock = (size: number, width: number): JSX.Element => {
    const modifiers = [
      font({ size, weight: 'bold' }),
      monospacedDigit(),
      lineLimit(1),
      minimumScaleFactor(0.6),
      multilineTextAlignment('trailing'),
      // A running timer takes all the width that it is offered.
      frame({ width, alignment: 'trailing' }),
    ];
    const isStill = typeof figure === 'string';
    return (
      <Text
        timerInterval={isStill ? undefined : interval(figure)}
        countsDown={false}
        modifiers={modifiers}
      >
        {isStill && figure}
      </Text>
    );
  };
  const meter = (style: 'linear' | 'circular', color: string): JSX.Element => {
    const modifiers = [progressViewStyle(style), labelsHidden(), tint(color)];
    return typeof bar === 'number' ? (
      <ProgressView value={bar} modifiers={modifiers} />
    ) : (
      <ProgressView
        timerInterval={interval(bar)}
        countsDown={false}
        modifiers={modifiers}
      />
    );
  };
  const ring = (
    <ZStack modifiers={[frame({ width: 24, height: 24 })]}>
      {meter('circular', accent)}
      <Image systemName={symbol} size={10} color={onAccent} />
    </ZStack>
  );
  const nameAndCaption = (
    <VStack alignment="leading" spacing={2}>
      {name}
      {note(caption)}
    </VStack>
  );

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={8}
        modifiers={[
          padding({ all: 16 }),
          foregroundStyle(onAccent),
          activityBackgroundTint(accent),
        ]}
      >
        <HStack>
          {nameAndCaption}
          <Spacer minLength={8} />
          {clock(28, 130)}
        </HStack>
        {meter('linear', onAccent)}
        <HStack spacing={6}>
          <Image systemName={symbol} size={12} />
          {note(status)}
        </HStack>
      </VStack>
    ),
    compactLeading: ring,
    compactTrailing: clock(13, 60),
    minimal: ring,
    expandedLeading: ring,
    expandedTrailing: clock(20, 96),
    expandedBottom: (
      <VStack
        alignment="leading"
        spacing={6}
        modifiers={[padding({ horizontal: 8 })]}
      >
        {nameAndCaption}
        {meter('linear', accent)}
        {note(status)}
      </VStack>
    ),
  };
}

export default EarningActivity;
