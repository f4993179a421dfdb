import type * as en from '../en/names';

export const names: typeof en.names = {
  disciplines: {
    PT: 'Fisioterapeuta',
    PTA: 'Asistente de fisioterapia',
    OT: 'Terapeuta ocupacional',
    COTA: 'Asistente de terapia ocupacional',
    SLP: 'Terapeuta del habla y lenguaje',
  },
  specialties: {
    orthopedics: 'Ortopedia',
    geriatrics: 'Geriatría',
    neurology: 'Neurología',
    pediatrics: 'Pediatría',
    acute_care: 'Cuidados agudos',
    sports: 'Deportes',
    cardiopulmonary: 'Cardiopulmonar',
    home_health: 'Salud en el hogar',
    hand_therapy: 'Terapia de mano',
    pelvic_health: 'Salud pélvica',
    oncology: 'Oncología',
    vestibular: 'Vestibular',
    mental_health: 'Salud mental',
    dysphagia: 'Disfagia',
    voice: 'Voz',
    cognition: 'Cognición',
  },
  facilityTypes: {
    hospital: 'Hospital',
    skilled_nursing: 'Enfermería especializada',
    inpatient_rehab: 'Rehabilitación hospitalaria',
    outpatient_clinic: 'Clínica ambulatoria',
    home_health_agency: 'Agencia de salud en el hogar',
    assisted_living: 'Vivienda asistida',
    school: 'Escuela',
  },
  shiftTypes: {
    per_diem: 'Por día',
    short_term: 'Contrato',
    full_time: 'Tiempo completo',
  },
  pay: {
    hourly: '{{amount}}/h',
    yearly: '{{min}}–{{max}}/año',
    estimate: 'aprox. {{amount}}',
  },
};
