import type { FormValues } from './values';

/** A booking as the form last knew it. */
export interface Stored {
  id: string;
  version: number;
  values: FormValues;
  /** The trips of a repeat that hold these values, if not all do. */
  tripIds?: string[];
  /** This form has stored something, and the user is yet to see the outcome. */
  isOwnSave?: boolean;
}

/** One save, under its idempotency key. */
export interface Attempt extends Pick<Stored, 'values' | 'tripIds'> {
  key: string;
}

export interface Draft {
  values: FormValues;
  /** What `values` are changes to: the booking being edited, or the one that this form has made. */
  base?: Stored;
  /** A save that got no answer, and so may have gone through. */
  unanswered?: Attempt;
}

export interface KeptDraft extends Draft {
  id: string;
  /** The form that last opened it, and alone may write it. */
  writer?: string;
  userId: string;
  /** The booking being edited; null for a new one. */
  editOf: string | null;
  /** By the device's clock. */
  savedAt: number;
}
