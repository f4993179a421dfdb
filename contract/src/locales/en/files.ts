export const refusals = {
  file_missing: 'Choose a file to upload.',
  file_empty: 'That file is empty.',
  file_too_large: 'Files can be up to {{megabytes}} MB. Choose a smaller one.',
  file_type: 'Choose a PDF, or a JPEG, PNG, WebP or HEIC photo.',
  file_limit: 'You can keep up to {{max}} files. Remove one first.',
  file_in_use:
    'This file belongs to a license or certification. Remove it there.',
  photo_unreadable:
    "We couldn't open that photo. Save it as a JPEG and try again.",
  photo_too_large:
    'That photo is over {{megapixels}} megapixels. Save it as a JPEG and try again.',
  photos_busy:
    "We're converting other photos right now. Try again in a minute.",
};
