import { maySound } from './chime.web';
import type { PhoneCheck } from './phoneChecks';

/** A page can neither read nor open the phone's own settings. */
export async function checkPhone(): Promise<PhoneCheck[]> {
  return [{ part: 'sound', fault: maySound() ? undefined : 'untouched' }];
}
