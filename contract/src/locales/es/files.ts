import type * as en from '../en/files';

export const refusals: typeof en.refusals = {
  file_missing: 'Elige un archivo para subir.',
  file_empty: 'Ese archivo está vacío.',
  file_too_large:
    'Los archivos pueden tener hasta {{megabytes}} MB. Elige uno más pequeño.',
  file_type: 'Elige un PDF o una foto JPEG, PNG, WebP o HEIC.',
  file_limit: 'Puedes guardar hasta {{max}} archivos. Quita uno primero.',
  file_in_use:
    'Este archivo pertenece a una licencia o certificación. Quítalo desde allí.',
  photo_unreadable:
    'No pudimos abrir esa foto. Guárdala como JPEG e inténtalo de nuevo.',
  photo_too_large:
    'Esa foto tiene más de {{megapixels}} megapíxeles. Guárdala como JPEG e inténtalo de nuevo.',
  photos_busy:
    'Estamos convirtiendo otras fotos. Inténtalo de nuevo en un minuto.',
};
