import type * as en from '../en/verification';

export const refusals: typeof en.refusals = {
  facility_not_verified: 'Primero hay que verificar tu centro.',
  discipline_locked:
    'No puedes cambiar de disciplina mientras tengas turnos reservados.',
  location_locked:
    'La dirección y la zona horaria no pueden cambiar mientras tengas publicaciones abiertas o turnos reservados.',
  license_in_use: 'Un turno reservado depende de esta licencia.',
  last_license: 'Agrega otra licencia antes de quitar esta.',
  too_many_licenses: 'Puedes tener hasta {{max}} licencias. Quita una primero.',
  submission_changed:
    'Esta cuenta cambió después de que la abriste. Revísala de nuevo.',
  already_decided: 'Esta solicitud ya se resolvió.',
  nothing_to_revoke: 'Esta cuenta no tiene una verificación que revocar.',
};

export const problems: typeof en.problems = {
  phone:
    'Escribe el número así: (312) 555-0142. Fuera de EE. UU., empieza con + y el código del país.',
  phone_extension: 'Usa un número directo, sin extensión.',
  license_number: 'Copia el número de tu licencia, con sus dígitos.',
  license_file: 'Agrega una foto o un PDF de esta licencia.',
  license_needed: 'Agrega una licencia que no haya vencido.',
  license_expired: 'Esta fecha ya pasó. Agrega una licencia vigente.',
  license_repeated: 'Ya agregaste esta licencia.',
  file_gone:
    'Uno de estos archivos ya no está guardado. Quítalo y agrégalo de nuevo.',
};
