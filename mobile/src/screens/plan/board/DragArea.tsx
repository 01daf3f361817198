import type { HTMLAttributes } from 'react';

/** Gives its one child a browser's dragging and tooltip. In the installed app, a run is moved by tapping it. */
export function DragArea({ children }: HTMLAttributes<HTMLElement>) {
  return children;
}
