import { z } from 'zod';
import { profile } from '../clinicians';
import {
  defineRoute,
  disciplines,
  facilityTypes,
  id,
  instant,
  line,
  pageOf,
  pageQuery,
  paragraph,
  verificationStatuses,
  wholeNumber,
} from '../core';
import { signUpRoles } from '../auth';
import { facility } from '../facilities';

export const maxReasonLength = 500;

const role = z.enum(signUpRoles);

/** An account as a verifier's lists show it. Until it is set up, it has only an email. */
const account = z.object({
  userId: id,
  role,
  email: z.string(),
  name: z.string().nullable(),
  discipline: z.enum(disciplines).nullable(),
  facilityType: z.enum(facilityTypes).nullable(),
  city: z.string().nullable(),
  state: z.string().nullable(),
  verification: z.enum(verificationStatuses),
  /** Goes up with each edit and decision. A decision names the one it is about. */
  revision: z.number(),
  /** Null when nothing awaits a decision. */
  request: z.enum(['new', 'license', 'change', 'resubmission']).nullable(),
  submittedAt: instant.nullable(),
  /** Another account has one of its license numbers, in the same state. */
  hasDuplicateLicense: z.boolean(),
});
export type Account = z.infer<typeof account>;

const decision = z.object({
  id: z.number(),
  verdict: z.enum(['approved', 'rejected', 'revoked']),
  reason: z.string().nullable(),
  /** The verifier's email, unless that account is gone. */
  decidedBy: z.string().nullable(),
  decidedAt: instant,
});
export type Decision = z.infer<typeof decision>;

const submission = account.extend({
  profile: profile.nullable(),
  facility: facility.nullable(),
  /** It has been approved, and not revoked since. */
  canRevoke: z.boolean(),
  /** What differs from the last approval. */
  changes: z.array(
    z.object({
      field: z.enum(['name', 'discipline', 'address']),
      before: z.string(),
      after: z.string(),
    }),
  ),
  duplicates: z.array(
    z.object({ licenseId: id, userId: id, name: z.string() }),
  ),
  /** Newest first. */
  decisions: z.array(decision),
});
export type Submission = z.infer<typeof submission>;

const params = z.object({ userId: id });
const revision = wholeNumber(0, 2 ** 31 - 1);
const refusing = z.object({ revision, reason: paragraph(maxReasonLength, 1) });
const deciding = {
  method: 'POST',
  access: ['admin'],
  params,
  reply: submission,
  changes: ['verifications'],
} as const;

export const verificationRoutes = {
  listQueue: defineRoute({
    method: 'GET',
    path: '/verifications',
    summary: 'Submissions that await a decision, oldest first',
    access: ['admin'],
    query: pageQuery.extend({ role: role.optional() }),
    reply: pageOf(account),
    reads: ['verifications'],
  }),
  countQueue: defineRoute({
    method: 'GET',
    path: '/verifications/counts',
    summary: 'How many submissions await a decision',
    access: ['admin'],
    reply: z.record(role, z.number()),
    reads: ['verifications'],
  }),
  findAccounts: defineRoute({
    method: 'GET',
    path: '/verifications/accounts',
    summary: 'Find any account by name, email or license number',
    access: ['admin'],
    query: pageQuery.extend({
      role: role.optional(),
      search: line(100, 0).optional(),
    }),
    reply: pageOf(account),
    reads: ['verifications'],
  }),
  getSubmission: defineRoute({
    method: 'GET',
    path: '/verifications/:userId',
    summary: 'An account with its documents and past decisions',
    access: ['admin'],
    params,
    reply: submission,
    reads: ['verifications'],
  }),
  approve: defineRoute({
    ...deciding,
    path: '/verifications/:userId/approve',
    summary: 'Verify an account and its pending licenses',
    body: z.object({ revision, reason: paragraph(maxReasonLength).optional() }),
  }),
  reject: defineRoute({
    ...deciding,
    path: '/verifications/:userId/reject',
    summary: 'Send a submission back, with a reason',
    body: refusing,
  }),
  revoke: defineRoute({
    ...deciding,
    path: '/verifications/:userId/revoke',
    summary: "Withdraw an account's verification and cancel its work ahead",
    body: refusing,
  }),
};
