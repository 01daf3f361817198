import { useMemo, useRef, useState, type DragEvent, type HTMLAttributes } from 'react';
import type { AnyRun, PlanViewProps } from '../lanes';

export interface Dragging {
  source(run: AnyRun): HTMLAttributes<HTMLElement>;
  /** Null is the tray. */
  target(vehicleId: string | null): HTMLAttributes<HTMLElement>;
}

/** The browser's own drag and drop, which scrolls at the edges and is cancelled by Escape. */
export function useDragging(enabled: boolean, onMove: PlanViewProps['onMove']) {
  const [held, setHeld] = useState<AnyRun | null>(null);
  const [overId, setOverId] = useState<string | null>();
  const lifted = useRef<AnyRun | null>(null);

  const dragging = useMemo((): Dragging => {
    function hold(run: AnyRun | null) {
      lifted.current = run;
      setHeld(run);
      setOverId(undefined);
    }
    return {
      source: (run) => ({
        draggable: enabled && run.status === 'pending',
        onDragStart({ dataTransfer }) {
          dataTransfer.setData('text/plain', run.number);
          dataTransfer.effectAllowed = 'move';
          hold(run);
        },
        onDragEnd: () => hold(null),
      }),
      target(vehicleId) {
        function accept(event: DragEvent) {
          if (!lifted.current) return;
          event.preventDefault();
          setOverId(vehicleId);
        }
        return {
          onDragEnter: accept,
          onDragOver: accept,
          onDrop(event) {
            event.preventDefault();
            if (lifted.current) onMove(lifted.current, vehicleId);
            hold(null);
          },
          // A bar that was scrolled out of the page hears no end of its drag.
          onPointerMove: ({ buttons }) => buttons === 0 && lifted.current && hold(null),
        };
      },
    };
  }, [enabled, onMove]);
  return { held, overId, dragging };
}
