import type { Host } from '../../../http/host';
import { attachMoves } from '../moves/routes';
import { attachPosts } from '../posts/routes';
import { attachWhatIf } from '../whatIf/routes';
import { openAdviser } from './adviser';

export function attachAdvice(host: Host): void {
  const adviser = openAdviser(host.context);
  host.app.addHook('onClose', () => adviser.close());
  attachPosts(host, adviser);
  attachMoves(host, adviser);
  attachWhatIf(host, adviser);
}
