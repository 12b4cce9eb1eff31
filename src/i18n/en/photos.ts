export const photos = {
  add: 'Add photo',
  choose: 'From library',
  photoNumber: 'Photo {{number}}',
  position: '{{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  remove: 'Remove photo',
  removeTitle: 'Remove photo {{number}}?',
  removeMessage: 'You can take another one afterwards.',
  cameraDenied: 'Camera access needed',
  upload: 'Upload photo',
};
