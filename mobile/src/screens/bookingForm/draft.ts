import { HOUR } from '@ambufleet/core/time';
import { useEffect, useState } from 'react';
import { keptOnDevice } from '../../data/offline/allowList';
import { useProfile } from '../../data/session/useProfile';
import type { Draft } from './draftTypes';
import { fromFirstRelease, withEveryField, type FirstDraft } from './earlierDrafts';

type Drafts = Record<
  string,
  ((Draft & { format: 2 }) | (FirstDraft & { format?: never })) & { savedAt: number }
>;

/** About a shift. An older draft is another day's caller. */
const KEPT_FOR = 12 * HOUR;

const stored = keptOnDevice<Drafts>('bookingDraft');
let lastChange: Promise<unknown> = Promise.resolve();

/** One at a time, so that a slow write cannot bring back a draft that was erased after it. */
function changeDrafts(change: (drafts: Drafts) => void): Promise<Drafts> {
  const changed = lastChange.then(async () => {
    const all = Object.entries((await stored.read()) ?? {});
    const drafts = Object.fromEntries(all.filter(([, { savedAt }]) => Date.now() - savedAt < KEPT_FOR));
    change(drafts);
    await (Object.keys(drafts).length > 0 ? stored.write(drafts) : stored.erase());
    return drafts;
  });
  // A device that cannot keep a draft must still take the call.
  return (lastChange = changed.catch(() => ({}))) as Promise<Drafts>;
}

export interface DraftSlot {
  /** What was there when the form opened. */
  found: Draft | null;
  keep(draft: Draft | null): Promise<unknown>;
}

/** The user's draft for one purpose, such as a new booking or one booking's edit. Null while it is read. */
export function useDraftSlot(purpose: string): DraftSlot | null {
  const name = `${useProfile().user.id} ${purpose}`;
  const [slot, setSlot] = useState<(DraftSlot & { name: string }) | null>(null);
  useEffect(() => {
    const keep = (draft: Draft | null) =>
      changeDrafts((drafts) => {
        if (draft) drafts[name] = { ...draft, format: 2, savedAt: Date.now() };
        else delete drafts[name];
      });
    void changeDrafts(() => {}).then(({ [name]: kept }) => {
      const found = kept && withEveryField(kept.format ? kept : fromFirstRelease(kept, name));
      setSlot({ name, keep, found: found ?? null });
    });
  }, [name]);
  return slot?.name === name ? slot : null;
}
