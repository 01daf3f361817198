import { useEffect, type ReactNode } from 'react';
import { onSessionEnd, type SessionEnd } from '../data/session/session';
import { i18n, useT } from '../text/i18n';
import { color, corner, gap, size } from '../theme';

const CHEVRON = encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${color.muted}" stroke-width="2" stroke-linecap="round"><path d="m6 9 6 6 6-6"/></svg>`,
);

/** The focus ring, and the browser's own drop-downs and date boxes dressed as our text boxes. */
const PAGE_STYLE = `
  :root { color-scheme: only light; }
  * { scrollbar-width: thin; scrollbar-color: ${color.fieldLine} transparent; }
  svg { flex-shrink: 0; }
  [tabindex="0"]:focus-visible, button:focus-visible, a:focus-visible, .control:focus-within {
    outline: 2px solid ${color.focus}; outline-offset: -2px; box-shadow: inset 0 0 0 3px ${color.surface};
  }
  .control {
    box-sizing: border-box; width: 100%; min-width: 0; height: ${size.control}px; padding: 0 ${gap.md}px;
    border: 1px solid ${color.fieldLine}; border-radius: ${corner.card}px; background: ${color.surface};
    color: ${color.text}; text-overflow: ellipsis;
    font: 16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
  }
  select.control {
    appearance: none; padding-right: 36px; cursor: pointer;
    background: ${color.surface} url("data:image/svg+xml,${CHEVRON}") no-repeat right ${gap.md}px center / 18px;
  }
  .control.unset { color: ${color.muted}; }
  .control.invalid { border-color: ${color.brand}; }
`;

/** Whoever signs in next starts at their home. After an expired session, the user returns to the same page. */
function forgetPage(reason: SessionEnd): void {
  if (reason === 'signedOut') history.replaceState(null, '', '/app/');
  document.title = 'Ambufleet';
}

/** Gestures need no root in a browser, which keeps their libraries out of the first load. */
export function AppFrame({ children }: { children: ReactNode }) {
  const t = useT();
  useEffect(() => onSessionEnd(forgetPage), []);
  // Screen readers choose their voice by it.
  useEffect(() => void (document.documentElement.lang = i18n.language), [t]);
  return (
    <>
      {/* React moves these into the page's head. */}
      <link rel="manifest" href="/app/manifest.json" />
      <link rel="apple-touch-icon" href="/app/icons/maskable.png" />
      <style>{PAGE_STYLE}</style>
      {children}
    </>
  );
}
