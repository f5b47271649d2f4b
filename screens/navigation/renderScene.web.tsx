import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { SceneProps } from './renderScene';

const FILL = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  minHeight: 0,
} as const;

function Scene({ children }: SceneProps): ReactNode {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...FILL, contentVisibility }}>{children}</div>;
}

/** Keeps a covered page out of the keyboard's reach, with its layout intact. */
export default function renderScene({ children }: SceneProps): ReactElement {
  return <Scene>{children}</Scene>;
}
