import type { Discipline, Specialty } from '@mendshift/contract/core';
import { inTurn } from './cast';

const descriptions = {
  orthopedics:
    'Post-surgical caseload of 9 patients, two of them evaluations. Mostly knee and hip replacements.',
  geriatrics:
    'Balance, gait and transfer training for 8 residents. An aide helps with transport.',
  neurology:
    'Stroke and brain injury unit. Six one-hour sessions, with time set aside for notes.',
  acute_care:
    'Medical and surgical floors. Early mobility and discharge planning for about 10 patients.',
  sports:
    'One-on-one visits with high school and weekend athletes. No double booking.',
  pediatrics:
    'Ages 4 to 11, in 30-minute sessions. Plans of care are already written.',
  hand_therapy: 'Post-operative hands and wrists, with some custom splinting.',
  dysphagia:
    'Bedside swallow evaluations and mealtime treatment for 6 patients.',
  cognition:
    'Memory and attention work after stroke, with one family training session.',
} satisfies Partial<Record<Specialty, string>>;
type Described = keyof typeof descriptions;

const work: Record<Discipline, { rate: number; specialties: Described[] }> = {
  PT: {
    rate: 62,
    specialties: [
      'orthopedics',
      'geriatrics',
      'neurology',
      'acute_care',
      'sports',
    ],
  },
  PTA: { rate: 40, specialties: ['geriatrics', 'orthopedics'] },
  OT: { rate: 60, specialties: ['hand_therapy', 'pediatrics', 'neurology'] },
  COTA: { rate: 39, specialties: ['geriatrics', 'pediatrics'] },
  SLP: { rate: 65, specialties: ['dysphagia', 'cognition', 'pediatrics'] },
};

const arrivalNotes = [
  'Park in lot B and ask for the rehab desk.',
  'Sign in at reception for a badge. The gym is on the second floor.',
  'Use the side door before 8, and bring photo ID.',
];

interface Caseload {
  disciplines: Discipline[];
  specialty: Specialty;
  description: string;
  hourlyRate: number;
  requirements: string[];
  arrivalNotes: string;
}

/** What a posting is for. Each `turn` gives another specialty and rate. */
export function caseload(discipline: Discipline, turn: number): Caseload {
  const specialty = inTurn(work[discipline].specialties, turn);
  return {
    disciplines: [discipline],
    specialty,
    description: descriptions[specialty],
    hourlyRate: work[discipline].rate + inTurn([6, 0, 4, 9, 2, 12, 3], turn),
    requirements: [
      'Current BLS card',
      'One year in this setting',
      'TB test within 12 months',
    ].slice(0, 1 + (turn % 3)),
    arrivalNotes: inTurn(arrivalNotes, turn),
  };
}

export const hours = {
  day: { startTime: '08:00', endTime: '16:30', breakMinutes: 30 },
  morning: { startTime: '09:00', endTime: '13:00', breakMinutes: 0 },
  late: { startTime: '09:30', endTime: '17:30', breakMinutes: 0 },
  short: { startTime: '09:00', endTime: '15:00', breakMinutes: 0 },
  early: { startTime: '07:00', endTime: '15:30', breakMinutes: 30 },
  afternoon: { startTime: '13:00', endTime: '19:00', breakMinutes: 0 },
};
