import type { ReactElement } from 'react';

export type SceneProps = { children: ReactElement };

/** A phone's navigators keep a covered page out of reach by themselves. */
export default function renderScene({ children }: SceneProps): ReactElement {
  return children;
}
