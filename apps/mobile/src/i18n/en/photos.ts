import type { photos as tr } from '../tr/photos';

export const photos: typeof tr = {
  label_one: 'Photo',
  label_other: 'Photos',
  count_one: '{{count}} photo',
  count_other: '{{count}} photos',
  hint: 'Up to {{most}} photos. Their location data is removed.',
  numbered: 'Photo {{number}}',
  remove: 'Remove photo {{number}}',
  camera: 'Take a photo',
  library: 'Choose from the library',
  uploading: 'Uploading the photo…',
  unreadable: 'That file could not be opened as a photo. Choose another.',
  tooMany: 'At most {{most}} photos can be added; the rest were left out.',
  denied: 'Camera or library access was not allowed. You can go on without photos.',
  openSettings: 'Open settings',
  failed: 'The photo cannot be shown',
};
