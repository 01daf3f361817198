import { z } from 'zod';
import { ADMIN, endpoint, ROLES } from './endpoint';
import { gstin, id, officePhone, optional, point, requiredText, text, timestamp } from './fields';
import { editOf } from './records';

export const organisation = z.object({
  id,
  name: z.string(),
  city: z.string(),
  currency: z.literal('INR'),
  /** Where the city is, if the place list knows it. */
  centre: point.nullable(),
  address: z.string().nullable(),
  phone: z.string().nullable(),
  gstin: z.string().nullable(),
  upiId: z.string().nullable(),
  citySpeedKmh: z.number(),
  targetMinutes: z.number(),
  /** The time that a run is expected to spend at each pickup, and at the drop. */
  pickupMinutes: z.number(),
  dropMinutes: z.number(),
  /** A pencilled run is dispatched by itself when it is time to leave. */
  autoDispatch: z.boolean(),
  standsOnly: z.boolean(),
  autoStandby: z.boolean(),
  retentionYears: z.number(),
  /** The most that a dispatcher may take off a fare; null is no limit. Only the desk is told. */
  maxDiscountPercent: z.number().nullable(),
  /** Where phones reach this server. Without it, links use the address that the desk has open. */
  publicAddress: z.string().nullable(),
  /** Whether callers are sent the family's link by SMS. */
  textsLinks: z.boolean(),
  createdAt: timestamp,
});
export type Organisation = z.output<typeof organisation>;

/** The letterhead of a numbered document, as it stood when that was issued. */
export const issuer = organisation.pick({
  name: true,
  city: true,
  address: true,
  phone: true,
  gstin: true,
  upiId: true,
});
export type Issuer = z.output<typeof issuer>;

function wholeNumber(least: number, most: number): z.ZodInt {
  const message = `must be a whole number from ${least} to ${most}`;
  return z.int(message).min(least, message).max(most, message);
}

export const setupInput = z.object({
  name: requiredText(100),
  city: requiredText(100),
  /** The desk's number. */
  phone: optional(officePhone),
  ownerName: optional(text(100)),
});

const ADDRESS_MESSAGE = 'must look like https://dispatch.example.org';

export const settingsInput = setupInput
  .omit({ ownerName: true })
  .extend({
    address: optional(text(300)),
    gstin: optional(gstin),
    upiId: optional(text(100).regex(/^[\w.-]{2,}@[a-z][a-z\d]+$/i, 'must look like name@bank')),
    citySpeedKmh: wholeNumber(5, 80),
    targetMinutes: wholeNumber(1, 120),
    pickupMinutes: wholeNumber(1, 120),
    dropMinutes: wholeNumber(1, 120),
    autoDispatch: z.boolean('must be true or false'),
    standsOnly: z.boolean('must be true or false'),
    autoStandby: z.boolean('must be true or false'),
    retentionYears: wholeNumber(1, 30),
    maxDiscountPercent: optional(wholeNumber(0, 100)),
    publicAddress: optional(
      text(200)
        .regex(/^https?:\/\/[^\s/?#@]+(\/(app\/?)?)?$/i, ADDRESS_MESSAGE)
        .pipe(z.url(ADDRESS_MESSAGE))
        .transform((address) => new URL(address).origin),
    ),
    textsLinks: z.boolean('must be true or false'),
  })
  .partial();

const theOrganisation = { path: '/organisation', response: organisation };

export const organisationApi = {
  setUp: endpoint({
    ...theOrganisation,
    method: 'POST',
    summary: "Create the owner's organisation",
    access: 'session',
    status: 201,
    body: setupInput,
  }),
  read: endpoint({ ...theOrganisation, method: 'GET', summary: 'Read the organisation', access: ROLES }),
  update: endpoint({
    ...theOrganisation,
    method: 'PATCH',
    summary: "Change the organisation's settings",
    access: ADMIN,
    body: editOf(settingsInput),
  }),
};
