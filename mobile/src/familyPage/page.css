@import '../map/web/marks.css';

/* The variables are the app's theme, which main.ts sets. */
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--focus);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

#scene {
  position: relative;
  flex: 1;
  min-height: 300px;
  margin-bottom: calc(-1 * var(--corner-sheet));
  overflow: hidden;
  background: var(--land);
}
#map {
  position: absolute;
  z-index: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  visibility: hidden;
  transition: opacity 0.4s;
}
#map.drawn {
  opacity: 1;
  visibility: visible;
}

/* All that is needed of MapLibre's own 70 KB of styles. */
.maplibregl-canvas,
.maplibregl-marker {
  position: absolute;
  top: 0;
  left: 0;
}
.maplibregl-canvas {
  touch-action: none;
  cursor: grab;
}
.maplibregl-marker {
  pointer-events: none;
}

#emblem {
  --ink: var(--brand);
  --wash: var(--brandWash);
  position: absolute;
  top: calc(50% - 24px);
  left: calc(50% - 40px);
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  border-radius: 50%;
  background: var(--ink);
  color: var(--onDark);
  box-shadow:
    0 0 0 5px var(--surface),
    0 0 0 22px var(--wash);
}
#emblem svg {
  width: 40px;
  height: 40px;
}
#emblem[data-mood='done'] {
  --ink: var(--pickup);
  --wash: var(--green-wash);
}
#emblem[data-mood='closed'] {
  --ink: var(--grey-solid);
  --wash: var(--line);
}

header {
  position: absolute;
  top: max(12px, env(safe-area-inset-top));
  right: 12px;
  left: 12px;
  display: flex;
  justify-content: space-between;
  gap: 8px;
  pointer-events: none;
}
#operator,
#language,
#recentre {
  height: var(--size-target);
  border: 0;
  border-radius: var(--corner-pill);
  box-shadow: var(--boxShadow);
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: var(--size-target);
}
#operator {
  padding: 0 16px;
  overflow: hidden;
  background: var(--night);
  color: var(--onDark);
  text-overflow: ellipsis;
  white-space: nowrap;
}
#operator::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin: 0 8px 1px 0;
  border-radius: 50%;
  background: var(--mutedOnDark);
}
#operator.live::before {
  background: var(--green-solid);
}
#language,
#recentre {
  flex: none;
  background: var(--surface);
  color: inherit;
  cursor: pointer;
  pointer-events: auto;
}
#language {
  margin-left: auto;
  padding: 0 16px;
}
#recentre {
  position: absolute;
  right: 12px;
  bottom: 48px;
  display: grid;
  place-items: center;
  width: var(--size-target);
  padding: 0;
}
#credit {
  position: absolute;
  right: 12px;
  bottom: var(--corner-sheet);
  padding: 0 6px;
  border-radius: 4px 4px 0 0;
  background: var(--surface);
  color: var(--muted);
  font-size: 0.625rem;
}

main {
  position: relative;
  display: grid;
  gap: 12px;
  padding: 16px 16px max(12px, env(safe-area-inset-bottom));
  border-radius: var(--corner-sheet) var(--corner-sheet) 0 0;
  background: var(--surface);
  box-shadow: var(--boxShadow);
}
h1 {
  font-size: 1.25rem;
  line-height: 1.4;
}
#figure {
  display: inline-block;
  margin-right: 6px;
  font-size: 2.25rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 1.25;
}
#figure.doubtful {
  color: var(--muted);
}
#detail {
  display: inline-block;
  color: var(--muted);
  font-size: 0.9375rem;
}
#number,
#locationNote {
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}

.notice,
#locationNote.notice {
  padding: 8px 12px;
  border-radius: var(--corner-card);
  background: var(--amber-wash);
  color: var(--amber-text);
  font-size: 0.875rem;
  text-align: left;
}
#locationNote.sent {
  background: var(--green-wash);
  color: var(--green-text);
}

#steps {
  display: flex;
  gap: 4px;
  padding: 0;
  color: var(--muted);
  font-size: 0.75rem;
  list-style: none;
}
#steps li {
  flex: 1;
}
#steps li::before {
  content: '';
  display: block;
  height: 4px;
  margin-bottom: 4px;
  border-radius: 2px;
  background: var(--line);
}
#steps .reached::before {
  background: var(--green-solid);
}
#steps [aria-current] {
  color: var(--text);
  font-weight: 700;
}

#crew {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 10px 12px;
  border-radius: var(--corner-card);
  background: var(--fill);
}
#plate {
  font-size: 1.0625rem;
  font-weight: 700;
  line-height: 1.3;
}
#driver {
  color: var(--muted);
  font-size: 0.875rem;
}
#locating {
  display: grid;
  gap: 6px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--size-control);
  padding: 4px 16px;
  border: 1px solid var(--fieldLine);
  border-radius: var(--corner-pill);
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button svg {
  flex: none;
  width: 18px;
  height: 18px;
}
.button:active,
#language:active,
#recentre:active {
  background: var(--line);
}
.button.primary {
  border-color: transparent;
  background: var(--brand);
  color: var(--onDark);
}
.button.primary:active {
  background: var(--brandPressed);
}
.button.dark {
  min-height: var(--size-target);
  padding: 4px 14px;
  border-color: transparent;
  background: var(--text);
  color: var(--onDark);
  font-size: 0.875rem;
}
.button.dark:active {
  background: var(--muted);
}

/* The sheet becomes a card on the map. */
@media (min-width: 720px) {
  #scene {
    margin: 0;
  }
  #emblem {
    top: calc(50% - 40px);
    left: calc(50% + 160px);
  }
  #credit {
    bottom: 0;
  }
  main {
    position: absolute;
    top: 68px;
    left: 12px;
    width: 380px;
    max-height: calc(100% - 80px);
    overflow-y: auto;
    border-radius: var(--corner-sheet);
  }
}
