export const scan = {
  title: 'Scan a label',
  hint: 'Point the camera at the QR label',
  typeCode: 'Or type the equipment code',
  codePlaceholder: 'For example, CH-01',
  find: 'Find',
  foreignCode: 'This is not a Plantroom equipment label.',
  unknownCode: 'No equipment in your projects has this code.',
  ambiguousCode: 'More than one piece of equipment has this code. Choose the one you mean.',
  notCached: 'This equipment is not saved on this device. Try again when you are back online.',
  notOnRoute: 'No stop on this route has this code.',
};
