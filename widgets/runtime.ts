import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';

/**
 * The widget extension's globals. Babel turns a layout into source text that
 * runs there, so layouts declare what they use: importing it would put all of
 * `@expo/ui` into the app's bundle for nothing.
 */
export type WidgetRuntime = typeof Views & typeof Modifiers;
