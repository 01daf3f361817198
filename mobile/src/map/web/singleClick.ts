import type { Map as MapLibre, MapMouseEvent } from 'maplibre-gl';

const DOUBLE_WITHIN_MS = 350;
const DOUBLE_WITHIN_POINTS = 30;

/** Hears a click once it is clear that it is not half of a double one, which zooms. */
export function onSingleClick(map: MapLibre, listener: (click: MapMouseEvent) => void): void {
  let held: MapMouseEvent | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function release(isSingle: boolean): void {
    const click = held;
    held = undefined;
    clearTimeout(timer);
    if (click && isSingle) listener(click);
  }

  // A press elsewhere ends the wait, so that the two are heard in the order in which they were made.
  function onNextPress({ clientX, clientY }: PointerEvent): void {
    const first = held?.originalEvent;
    if (first) release(Math.hypot(clientX - first.clientX, clientY - first.clientY) > DOUBLE_WITHIN_POINTS);
  }

  document.addEventListener('pointerdown', onNextPress, true);
  map.on('click', (click) => {
    if (click.originalEvent.detail > 1) return;
    held = click;
    timer = setTimeout(() => release(true), DOUBLE_WITHIN_MS);
  });
  map.on('remove', () => {
    release(false);
    document.removeEventListener('pointerdown', onNextPress, true);
  });
}
