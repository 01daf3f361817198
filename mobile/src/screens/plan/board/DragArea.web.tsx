import type { CSSProperties, HTMLAttributes } from 'react';

const FILLED: CSSProperties = { display: 'grid', gridTemplate: 'minmax(0, 1fr) / minmax(0, 1fr)' };

export function DragArea(props: HTMLAttributes<HTMLElement>) {
  return <div {...props} style={FILLED} />;
}
