import { HOUR, SECOND } from '@ambufleet/core/time';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { idsKeptOnDevice, keptOnDevice } from '../../data/offline/allowList';
import { useProfile } from '../../data/session/useProfile';
import type { Draft, KeptDraft } from './draftTypes';
import { fromFirstRelease, withEveryField, type FirstDrafts } from './earlierDrafts';

/** About a shift. An older draft is another day's caller. */
const KEPT_FOR = 12 * HOUR;
/** How soon one tab sees what another did to the drafts. */
const LOOK_EVERY = 2 * SECOND;

/** Each draft is stored by itself, so that writing one can never undo another tab's. */
const stored = (id: string) => keptOnDevice<KeptDraft>('bookingDraft', id);

const turns = new Mutex();

/** One at a time, so that a slow write cannot bring back a draft that was erased after it. */
function inTurn<Result>(work: () => Promise<Result>, withoutStorage: Result): Promise<Result> {
  // A device that cannot keep a draft must still take the call.
  return turns.runExclusive(work).catch(() => withoutStorage);
}

async function splitFirstDrafts(): Promise<void> {
  const together = keptOnDevice<FirstDrafts>('bookingDraft');
  const drafts = await together.read();
  if (!drafts) return;
  for (const draft of fromFirstRelease(drafts)) await stored(draft.id).write(draft);
  await together.erase();
}

/** The user's drafts of new bookings, or of one booking's edit, newest first. */
function readDrafts(userId: string, editOf: string | null): Promise<KeptDraft[]> {
  return inTurn(async () => {
    await splitFirstDrafts();
    const drafts: KeptDraft[] = [];
    for (const id of await idsKeptOnDevice('bookingDraft')) {
      const draft = await stored(id).read();
      if (!draft || Date.now() - draft.savedAt >= KEPT_FOR) await stored(id).erase();
      else if (draft.userId === userId && draft.editOf === editOf) drafts.push(withEveryField(draft));
    }
    return drafts.sort((a, b) => b.savedAt - a.savedAt);
  }, []);
}

export interface DraftSlot {
  id: string;
  /** What the form opens with. */
  found: KeptDraft | null;
  /** False if another tab has taken the draft, which this form must then neither write nor save. */
  keep(draft: Draft | null): Promise<boolean>;
}

/** A draft has one writer: the form that opens it signs it, and any other finds that it is no longer theirs. */
function openSlot(
  owner: Pick<KeptDraft, 'userId' | 'editOf'>,
  found: KeptDraft | null,
  events: { onKept(id: string): void; onTaken(): void },
) {
  const [id, writer] = [found?.id ?? randomUUID(), randomUUID()];
  let lastSeen = found;

  async function isStillMine(): Promise<boolean> {
    const now = await stored(id).read();
    const isMine = now && lastSeen ? now.writer === lastSeen.writer : now === lastSeen;
    if (!isMine) events.onTaken();
    return isMine;
  }

  async function keep(draft: Draft | null): Promise<boolean> {
    if (!(await isStillMine())) return false;
    const kept = draft && { ...draft, ...owner, id, writer, savedAt: Date.now() };
    await (kept ? stored(id).write(kept) : stored(id).erase());
    if (kept && !lastSeen) events.onKept(id);
    lastSeen = kept;
    return true;
  }

  const slot: DraftSlot = { id, found, keep: (draft) => inTurn(() => keep(draft), true) };
  return { slot, check: () => inTurn(isStillMine, true) };
}

export function isKept({ id }: DraftSlot): Promise<boolean> {
  return inTurn(async () => (await stored(id).read()) !== null, false);
}

interface Wanted {
  /** The booking being edited, whose latest draft opens by itself. */
  editOf?: string;
  /** The draft of a new booking to go on with. */
  id?: string;
  /** Told the id under which the draft can be asked for again. */
  onKept?: (id: string) => void;
}

/** Where a form keeps its draft. Null while it is read. */
export function useDraftSlot(wanted: Wanted): DraftSlot | 'taken' | null {
  const userId = useProfile().user.id;
  const editOf = wanted.editOf ?? null;
  const [opened, setOpened] = useState<{ editOf: string | null; slot: DraftSlot | 'taken' } | null>(null);
  const choose = useEffectEvent((drafts: KeptDraft[]) => drafts.find(({ id }) => editOf || id === wanted.id));
  const onKept = useEffectEvent((id: string) => wanted.onKept?.(id));

  useEffect(() => {
    let timer: ReturnType<typeof setInterval> | undefined;
    let isOpen = true;
    void readDrafts(userId, editOf).then((drafts) => {
      if (!isOpen) return;
      const { slot, check } = openSlot({ userId, editOf }, choose(drafts) ?? null, {
        onKept: (id) => isOpen && onKept(id),
        onTaken: () => isOpen && setOpened({ editOf, slot: 'taken' }),
      });
      timer = setInterval(() => void check(), LOOK_EVERY);
      setOpened({ editOf, slot });
    });
    return () => {
      isOpen = false;
      clearInterval(timer);
    };
  }, [userId, editOf]);
  return opened?.editOf === editOf ? opened.slot : null;
}

/** The user's unsaved new bookings, other than the one in `slot`. */
export function useHeldCalls(slot: DraftSlot): KeptDraft[] {
  const userId = useProfile().user.id;
  const [drafts, setDrafts] = useState<KeptDraft[]>([]);
  useEffect(() => {
    const look = () => void readDrafts(userId, null).then(setDrafts);
    look();
    const timer = setInterval(look, LOOK_EVERY);
    return () => clearInterval(timer);
  }, [userId]);
  return drafts.filter(({ id }) => id !== slot.id);
}
