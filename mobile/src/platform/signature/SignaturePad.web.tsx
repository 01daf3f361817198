import { useState, type PointerEvent } from 'react';
import { useT } from '../../text/i18n';
import { PAD_HEIGHT, toPathData, type SignaturePadProps, type Stroke } from './strokes';

function pointOf({ currentTarget, clientX, clientY }: PointerEvent<SVGSVGElement>): Stroke[number] {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

export function SignaturePad({ onChange }: SignaturePadProps) {
  const t = useT();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  return (
    <svg
      role="img"
      aria-label={t('signature.pad')}
      width="100%"
      height={PAD_HEIGHT}
      style={{ touchAction: 'none', cursor: 'crosshair' }}
      onPointerDown={(event) => {
        event.currentTarget.setPointerCapture(event.pointerId);
        setStrokes([...strokes, [pointOf(event)]]);
      }}
      onPointerMove={(event) => {
        if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
        const point = pointOf(event);
        setStrokes((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), point]]);
      }}
      onPointerUp={() => onChange(strokes)}
    >
      <path
        d={toPathData(strokes)}
        fill="none"
        stroke="black"
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
