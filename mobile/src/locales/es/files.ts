import type { files as en } from '../en/files';

export const files: typeof en = {
  add: 'Agregar un archivo',
  addAnother: 'Agregar otro archivo',
  kinds: 'PDF o foto, hasta {{megabytes}} MB',
  pdf: 'PDF',
  photo: 'Foto',
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  uploading: 'Subiendo {{name}}',
  notUploaded: 'No se subió {{name}}.',
  retry: 'Subir {{name}} de nuevo',
  cancel: 'Cancelar {{name}}',
  remove: 'Quitar {{name}}',
  download: 'Descargar {{name}}',
  document: 'Documento',
  rotate: 'Girar',
  zoomIn: 'Ampliar',
  zoomOut: 'Ajustar a la vista',
  open: 'Abrir PDF',
  notShown: 'No pudimos mostrar este archivo.',
};
