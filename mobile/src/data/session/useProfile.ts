import type { Profile } from '@ambufleet/core/api/auth';
import type { Role } from '@ambufleet/core/api/endpoint';
import type { Organisation } from '@ambufleet/core/api/organisation';
import { createContext, useContext } from 'react';

export interface Member extends Profile {
  organisation: Organisation;
}

export function isMember(profile: Profile): profile is Member {
  return profile.organisation !== null;
}

export const MemberContext = createContext<Member | null>(null);

/** The signed-in user and their organisation. */
export function useProfile(): Member {
  const member = useContext(MemberContext);
  if (!member) throw new Error('useProfile is only for screens behind sign-in');
  return member;
}

/** Whether the user may make a call, by the same declaration that the server goes by. */
export function useMay(): (endpoint: { access: readonly Role[] }) => boolean {
  const { role } = useProfile().user;
  return ({ access }) => access.includes(role);
}

export const ROLE_NAMES: Record<Role, string> = {
  admin: 'Admin',
  dispatcher: 'Dispatcher',
  driver: 'Driver',
  hospital: 'Hospital coordinator',
};
