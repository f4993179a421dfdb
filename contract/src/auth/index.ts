import { z } from 'zod';
import {
  defineRoute,
  email,
  id,
  instant,
  languages,
  problem,
  roles,
  timeZone,
  verificationStatuses,
} from '../core';

export const user = z.object({
  id,
  role: z.enum(roles),
  email: z.string(),
  phone: z.string().nullable(),
  /** The clinician's or the facility's. */
  name: z.string().nullable(),
  language: z.enum(languages),
  timeZone: z.string(),
  emailOn: z.boolean(),
  pushOn: z.boolean(),
  /** `draft` until the profile or facility is set up. Admins are always `verified`. */
  verification: z.enum(verificationStatuses),
  rejectReason: z.string().nullable(),
  facilityId: id.nullable(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const signUpRoles = ['clinician', 'facility'] as const;

export const authRoutes = {
  requestCode: defineRoute({
    method: 'POST',
    path: '/auth/code',
    summary: 'Email a sign-in code',
    access: 'public',
    body: z.object({ email, role: z.enum(signUpRoles) }),
    reply: z.object({ expiresInMinutes: z.number() }),
  }),
  verifyCode: defineRoute({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a sign-in code for a session token',
    access: 'public',
    body: z.object({
      email,
      code: z
        .string()
        .overwrite((code) => code.replace(/[\s-]/g, ''))
        .regex(/^\d{6}$/, problem('code')),
      /** The device's zone, which a new account starts with. */
      timeZone: timeZone.optional(),
    }),
    reply: z.object({ token: z.string(), user }),
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/sign-out',
    summary: "End this device's session",
    access: roles,
  }),
  getMe: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: roles,
    reply: user,
    reads: ['account'],
  }),
  updateMe: defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Change language, zone or channel switches',
    access: roles,
    body: z
      .object({
        language: z.enum(languages),
        timeZone,
        emailOn: z.boolean(),
        pushOn: z.boolean(),
      })
      .partial(),
    reply: user,
    changes: ['account', 'notifications'],
  }),
};
