import { reachOf, type Reach } from '@ambufleet/core/familyLink';
import { useProfile } from '../../data/session/useProfile';
import { Notice } from '../../ui/Notice';
import { publicAddressOf } from './address';

const WARNINGS: Partial<Record<Reach, string>> = {
  this_computer: 'No phone can open the family’s link: its address works only on this computer.',
  this_network: 'A caller’s phone cannot open the family’s link: its address works only on your own network.',
  plain_http: 'Phones will not send a location through the family’s link: its address is not https.',
};

export function ReachNotice() {
  const { organisation, user } = useProfile();
  const address = publicAddressOf(organisation);
  const warning = address ? WARNINGS[reachOf(address)] : undefined;
  const cure = `${user.role === 'admin' ? 'Set' : 'An admin can set'} the public address in Settings.`;
  return warning !== undefined && <Notice tone="amber" message={`${warning} ${cure}`} />;
}
