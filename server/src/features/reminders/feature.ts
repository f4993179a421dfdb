import type { Feature } from '#platform/feature';
import * as forClinicians from './definitions/for-clinicians';
import * as forFacilities from './definitions/for-facilities';
import { measureLateness } from './lateness';
import { sendDue } from './send-due';

export const reminders: Feature = {
  jobs: Object.values({ ...forClinicians, ...forFacilities }).map(sendDue),
  plugin: (_app, services) => measureLateness(services),
};
