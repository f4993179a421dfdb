import { profileRoutes } from '@mendshift/contract/clinicians';
import { facilityRoutes } from '@mendshift/contract/facilities';
import { verificationRoutes } from '@mendshift/contract/verification';
import { setCertifications } from '#features/clinicians/documents';
import { markOpened } from '#features/notifications/mark-opened';
import { transact } from '#platform/db/transact';
import { serve } from '#platform/http/serve';
import { addLicense, removeLicense } from './change-licenses';
import { editCredentials } from './edit-credentials';
import { findAccounts } from './find-accounts';
import { loadSubmission } from './load-submission';
import { countQueue, listQueue } from './queue';
import { approve, reject } from './review';
import { revoke } from './revoke';
import { saveFacility } from './save-facility';
import { saveProfile } from './save-profile';

export const routes = [
  serve(facilityRoutes.saveFacility, saveFacility),
  serve(profileRoutes.saveProfile, saveProfile),
  serve(profileRoutes.addLicense, ({ body, caller }, services) =>
    transact(services, (tx) =>
      editCredentials(tx, caller.id, {
        submits: true,
        apply: (profile) => addLicense(tx, profile, body),
      }),
    ),
  ),
  serve(profileRoutes.removeLicense, ({ params, caller }, services) =>
    transact(services, (tx) =>
      editCredentials(tx, caller.id, {
        submits: false,
        apply: (profile) => removeLicense(tx, profile, params.id),
      }),
    ),
  ),
  serve(profileRoutes.saveCertifications, ({ body, caller }, services) =>
    transact(services, (tx) =>
      editCredentials(tx, caller.id, {
        submits: false,
        apply: () => setCertifications(tx, caller.id, body.fileIds, 'fileIds'),
      }),
    ),
  ),

  serve(verificationRoutes.listQueue, listQueue),
  serve(verificationRoutes.countQueue, countQueue),
  serve(verificationRoutes.findAccounts, findAccounts),
  serve(
    verificationRoutes.getSubmission,
    async ({ params, caller }, { db, clock }) => {
      await markOpened(db, caller.id, [params.userId], clock.now());
      return loadSubmission(db, params.userId, clock.now());
    },
  ),
  serve(verificationRoutes.approve, approve),
  serve(verificationRoutes.reject, reject),
  serve(verificationRoutes.revoke, revoke),
];
