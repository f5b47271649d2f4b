import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { SceneProps } from './renderScene';

function Scene({ children }: SceneProps): ReactNode {
  const visibility = useIsFocused() ? 'inherit' : 'hidden';
  return <div style={{ display: 'contents', visibility }}>{children}</div>;
}

/** Keeps a covered page out of the keyboard's reach, with its layout intact. */
export default function renderScene({ children }: SceneProps): ReactElement {
  return <Scene>{children}</Scene>;
}
