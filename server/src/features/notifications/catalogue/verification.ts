import { linkTo } from '@mendshift/contract/core';
import type { Account } from '@mendshift/contract/verification';
import { defineEvent } from '../define-event';

const aboutTheAccount = {
  kind: 'update',
  topic: 'account',
  priority: 'normal',
  resources: ['account', 'feed', 'shifts', 'applications'],
} as const;

interface Submitted extends Pick<
  Account,
  'userId' | 'discipline' | 'facilityType'
> {
  name: string;
  request: NonNullable<Account['request']>;
}

/** What a decision was about. It is `license` when she was verified all along. */
export interface Decided {
  about: Account['role'] | 'license';
  /** Of the licenses decided. */
  states: string[];
}

const correctionScreens = {
  clinician: 'ProfileSetup',
  facility: 'FacilitySetup',
  license: 'Licenses',
} as const;

export const verificationEvents = {
  submissionReceived: defineEvent<Submitted>({
    ...aboutTheAccount,
    name: 'submission_received',
    resources: ['verifications'],
    compose: ({ userId, name, request, discipline, facilityType }, { t }) => {
      const link = linkTo('Submission', { userId });
      const title = t(`verification.submitted.${request}`);
      const kind = facilityType
        ? t(`facilityTypes.${facilityType}`)
        : discipline;
      return {
        title,
        body: [name, kind].join(' · '),
        subject: `${title}: ${name}`,
        buttons: [{ label: t('verification.submitted.button'), link }],
        reason: t('verification.submitted.reason'),
        link,
        icon: 'inbox',
        tone: 'info',
      };
    },
  }),

  submissionApproved: defineEvent<Decided>({
    ...aboutTheAccount,
    name: 'submission_approved',
    compose: ({ about, states }, { t }) => {
      const values = { count: states.length, states: states.join(', ') };
      const link = linkTo(about === 'facility' ? 'PostShift' : 'Find');
      return {
        title: t(`verification.approved.${about}.title`, values),
        body: t(`verification.approved.${about}.body`, values),
        subject: t(`verification.approved.${about}.subject`, values),
        buttons: [{ label: t(`verification.approved.${about}.button`), link }],
        reason: t('verification.reason'),
        link,
        icon: 'shield',
        tone: 'success',
      };
    },
  }),

  submissionRejected: defineEvent<Decided & { reason: string }>({
    ...aboutTheAccount,
    name: 'submission_rejected',
    compose: ({ about, states, reason }, { t }) => {
      const title = t(`verification.rejected.${about}`, {
        count: states.length,
        states: states.join(', '),
      });
      const link = linkTo(correctionScreens[about]);
      return {
        title,
        body: reason,
        subject: title,
        intro: t('verification.rejected.intro'),
        sections: [{ heading: t('verification.rejected.why'), text: reason }],
        buttons: [{ label: t('verification.rejected.button'), link }],
        reason: t('verification.reason'),
        link,
        icon: 'alert-circle',
        tone: 'danger',
      };
    },
  }),

  verificationRevoked: defineEvent<{ role: Account['role']; reason: string }>({
    ...aboutTheAccount,
    name: 'verification_revoked',
    priority: 'critical',
    compose: ({ role, reason }, { t }) => ({
      title: t('verification.revoked.title'),
      body: reason,
      subject: t('verification.revoked.title'),
      intro: t(`verification.revoked.${role}`),
      sections: [{ heading: t('verification.revoked.why'), text: reason }],
      reason: t('verification.reason'),
      link: linkTo(role === 'facility' ? 'Facility' : 'Profile'),
      icon: 'shield-off',
      tone: 'danger',
    }),
  }),

  licenseExpired: defineEvent<{
    state: string;
    expiry: string;
    wasLast: boolean;
    isRenewing: boolean;
  }>({
    ...aboutTheAccount,
    name: 'license_expired',
    compose: ({ state, expiry, wasLast, isRenewing }, { t, format }) => {
      const values = { state, date: format.date(expiry) };
      const link = linkTo('Licenses');
      const next = isRenewing ? 'wait' : 'renew';
      const body = t(`verification.expired.${next}.body`);
      return {
        title: t('verification.expired.title', values),
        body,
        subject: t('verification.expired.subject', values),
        intro: `${t(`verification.expired.${wasLast ? 'last' : 'oneOfSeveral'}`, values)} ${body}`,
        buttons: [{ label: t(`verification.expired.${next}.button`), link }],
        reason: t('verification.reason'),
        link,
        icon: 'alert-triangle',
        tone: 'danger',
      };
    },
  }),
};
