import type { ImageProps } from '@expo/ui/swift-ui';

// A layout can use nothing from outside itself, so its props arrive
// translated, formatted and coloured.

export type SymbolName = NonNullable<ImageProps['systemName']>;

export type Palette = { accent: string; onAccent: string };

/** Stored as a property list, which has no null: every field has a value. */
export type WidgetProps = Palette & {
  url: string;
  symbol: SymbolName;
  title: string;
  progress?: {
    fraction: number;
    percent: string;
    left: string;
    /** The same without words around the hours, for the circular widget. */
    shortLeft: string;
    status: string;
  };
};

/** Milliseconds since 1970. iOS moves a clock or a bar from one to the other. */
export type Sweep = { from: number; to: number };

export type ActivityFace = {
  symbol: SymbolName;
  status: string;
  caption: string;
  /** The elapsed paid time, or the words that take its place. */
  figure: string | Sweep;
  bar: number | Sweep;
};

export type ActivityProps = Palette & {
  title: string;
  face: ActivityFace;
  /** Takes over at the activity's stale date, and has to stay true for good. */
  staleFace: ActivityFace;
};
