export const roles = ['clinician', 'facility', 'admin'] as const;
export type Role = (typeof roles)[number];

export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];

export const disciplines = ['PT', 'PTA', 'OT', 'COTA', 'SLP'] as const;
export type Discipline = (typeof disciplines)[number];

export const specialties = [
  'orthopedics',
  'geriatrics',
  'neurology',
  'pediatrics',
  'acute_care',
  'sports',
  'cardiopulmonary',
  'home_health',
  'hand_therapy',
  'pelvic_health',
  'oncology',
  'vestibular',
  'mental_health',
  'dysphagia',
  'voice',
  'cognition',
] as const;
export type Specialty = (typeof specialties)[number];

export const facilityTypes = [
  'hospital',
  'skilled_nursing',
  'inpatient_rehab',
  'outpatient_clinic',
  'home_health_agency',
  'assisted_living',
  'school',
] as const;
export type FacilityType = (typeof facilityTypes)[number];

export const shiftTypes = ['per_diem', 'short_term', 'full_time'] as const;
export type ShiftType = (typeof shiftTypes)[number];

export const verificationStatuses = [
  'draft',
  'pending',
  'verified',
  'rejected',
  'expired',
] as const;
export type VerificationStatus = (typeof verificationStatuses)[number];

/** The kinds of data that screens read. A write names those it changes, and open screens refetch them. */
export const resources = [
  'account',
  'preferences',
  'feed',
  'shifts',
  'applications',
  'timesheets',
  'reviews',
  'threads',
  'notifications',
  'verifications',
] as const;
export type Resource = (typeof resources)[number];
