import { Marker, type Map as MapLibre } from 'maplibre-gl';
import type { MarkerIcon } from '../icons';
import type { Mark, SurfaceProps } from '../surface';

/** A mark that jumps further than this has been regrouped or found again, not driven. */
const LONGEST_GLIDE = 600;
const SETTLE_MS = 250;
const MARKS_A_FRAME = 12;

interface Drawn {
  mark: Mark;
  marker: Marker;
  /** Carries the glide, since MapLibre owns the transform of the marker's own element. */
  glider: HTMLElement;
  face: HTMLElement;
  pointer: HTMLElement;
  glide?: { animation: Animation; x: number; y: number };
}

type Handlers = Pick<SurfaceProps, 'onMarkPress' | 'onMarkMove'>;

function child(parent: HTMLElement, className = ''): HTMLElement {
  return parent.appendChild(Object.assign(document.createElement('div'), { className }));
}

function paint(element: HTMLElement, icon: MarkerIcon | undefined, before: MarkerIcon | undefined): void {
  if (icon?.svg === before?.svg) return;
  // An icon escapes every piece of text that it draws.
  element.innerHTML = icon?.svg ?? '';
  if (!icon) return;
  element.firstElementChild?.setAttribute('aria-hidden', 'true');
  element.style.left = `${-icon.width / 2}px`;
  element.style.top = `${-icon.anchorY}px`;
  element.style.transformOrigin = `50% ${icon.anchorY}px`;
}

/**
 * Marks are elements rather than WebGL symbols. Screen readers can name them, and they glide on the compositor, so
 * between refreshes neither the main thread nor the map has anything to do.
 */
export class MarkerLayer {
  private readonly drawn = new Map<string, Drawn>();
  private nextFrame = 0;
  private readonly stillness = matchMedia('(prefers-reduced-motion: reduce)');

  constructor(
    private readonly map: MapLibre,
    private readonly handlers: () => Handlers,
  ) {
    // A glide is measured in points of the old zoom.
    map.on('zoomstart', () => this.drawn.forEach(({ glide }) => glide?.animation.cancel()));
    map.on('remove', () => cancelAnimationFrame(this.nextFrame));
  }

  draw(marks: readonly Mark[], glideMs: number): void {
    const wanted = new Set(marks.map(({ key }) => key));
    for (const [key, { marker, glide }] of this.drawn) {
      if (wanted.has(key)) continue;
      glide?.animation.cancel();
      marker.remove();
      this.drawn.delete(key);
    }

    cancelAnimationFrame(this.nextFrame);
    // The task that clustered a large fleet is long enough already.
    if (marks.length <= MARKS_A_FRAME) this.drawFrom(marks, 0, glideMs);
    else this.nextFrame = requestAnimationFrame(() => this.drawFrom(marks, 0, glideMs));
  }

  /** A few marks a frame, so that a large fleet's refresh never holds up a click. */
  private drawFrom(marks: readonly Mark[], first: number, glideMs: number): void {
    const next = first + MARKS_A_FRAME;
    const batch = marks.slice(first, next);
    // Reading a glide's progress after a write to the page would lay it out again for every mark.
    const left = batch.map(({ key }) => unfinishedShare(this.drawn.get(key)?.glide?.animation));
    for (const [index, mark] of batch.entries()) {
      const known = this.drawn.get(mark.key);
      const before = known?.mark;
      const drawn = known ?? this.add(mark);
      drawn.mark = mark;
      this.dress(drawn, before);
      if (before && (before.lat !== mark.lat || before.lon !== mark.lon)) {
        this.move(drawn, before, left[index] ?? 0, mark.pointer ? glideMs : Math.min(glideMs, SETTLE_MS));
      }
    }
    if (next < marks.length)
      this.nextFrame = requestAnimationFrame(() => this.drawFrom(marks, next, glideMs));
  }

  private add(mark: Mark): Drawn {
    const element = Object.assign(document.createElement('div'), { className: 'map-mark' });
    const glider = child(element);
    const marker = new Marker({ element, anchor: 'top-left', subpixelPositioning: false });
    const drawn: Drawn = {
      mark,
      marker,
      glider,
      pointer: child(glider, 'map-mark-pointer'),
      face: child(glider),
    };
    if (mark.target) drawn.face.role = 'button';

    let dragged = false;
    marker.on('dragend', () => {
      dragged = true;
      const { lat, lng } = marker.getLngLat();
      drawn.mark = { ...drawn.mark, lat, lon: lng };
      this.handlers().onMarkMove(drawn.mark, { lat, lon: lng });
    });
    element.addEventListener('pointerdown', () => (dragged = false));
    element.addEventListener('click', (event) => {
      event.stopPropagation();
      if (!dragged) this.handlers().onMarkPress(drawn.mark);
    });
    marker.setLngLat([mark.lon, mark.lat]).addTo(this.map);
    this.drawn.set(mark.key, drawn);
    return drawn;
  }

  private dress({ mark, marker, face, pointer }: Drawn, before: Mark | undefined): void {
    paint(face, mark.icon, before?.icon);
    paint(pointer, mark.pointer?.icon, before?.pointer?.icon);
    if (mark.pointer) pointer.style.rotate = `${Math.round(mark.pointer.degrees)}deg`;
    if (mark.level !== before?.level) marker.getElement().style.zIndex = String(mark.level);
    if (mark.target && mark.name !== before?.name) face.title = face.ariaLabel = mark.name;
    if (mark.draggable !== before?.draggable) marker.setDraggable(mark.draggable ?? false);
  }

  private move(drawn: Drawn, from: Mark, unfinished: number, duration: number): void {
    const { mark, marker, glider, glide } = drawn;
    marker.setLngLat([mark.lon, mark.lat]);
    glide?.animation.cancel();
    drawn.glide = undefined;
    if (!mark.glides || duration === 0 || this.stillness.matches) return;

    const jump = this.map.project([from.lon, from.lat]).sub(this.map.project([mark.lon, mark.lat]));
    const x = jump.x + (glide?.x ?? 0) * unfinished;
    const y = jump.y + (glide?.y ?? 0) * unfinished;
    const length = Math.hypot(x, y);
    if (length < 1.5 || length > LONGEST_GLIDE) return;
    const animation = glider.animate({ transform: [`translate(${x}px, ${y}px)`, 'none'] }, duration);
    drawn.glide = { animation, x, y };
  }
}

function unfinishedShare(animation: Animation | undefined): number {
  return 1 - (animation?.effect?.getComputedTiming().progress ?? 1);
}
