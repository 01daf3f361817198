import type { Policy } from '../simulator';

/** A vehicle waits wherever its last trip ended. */
export const stayAtDrop: Policy = () => [];
