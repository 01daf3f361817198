import { z } from 'zod';
import { endpoint, ROLES } from './endpoint';
import { done, mobile, optional, requiredText, text } from './fields';
import { organisation } from './organisation';
import { user } from './users';

export const signedIn = z.object({ token: z.string(), user });

const profile = z.object({
  user,
  organisation: organisation.nullable(),
  hospitalName: z.string().nullable(),
  /** The first owner, who alone replaces the server's map. */
  managesMap: z.boolean(),
});
export type Profile = z.output<typeof profile>;

export const authApi = {
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/otp',
    summary: 'Send a sign-in code',
    access: 'public',
    body: z.object({ phone: mobile }),
    /** `admin`: a code that an admin issued is still good, so none was sent. */
    response: z.object({ sentBy: z.enum(['sms', 'console', 'admin']) }),
  }),
  verifyCode: endpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange the code for a session',
    access: 'public',
    body: z.object({
      phone: mobile,
      code: text(20)
        .overwrite((typed) => typed.replace(/[\s-]/g, ''))
        .regex(/^\d{6}$/, 'must be 6 digits'),
    }),
    response: signedIn,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'session',
    response: done,
  }),
  readProfile: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their organisation',
    access: 'session',
    response: profile,
  }),
  updateProfile: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: "Store the device's push token",
    access: ROLES,
    body: z.object({ pushToken: optional(requiredText(200)) }),
    response: profile,
  }),
  requestDeletion: endpoint({
    method: 'POST',
    path: '/me/deletion-request',
    summary: "Ask the admin to delete the user's data",
    access: ROLES,
    response: profile,
  }),
};
