export const settings = {
  language: 'Language',
  roles: {
    admin: 'Group administrator',
    manager: 'Project manager',
    technician: 'Technician',
  },
  signOut: 'Sign out',
  signOutTitle: 'Sign out, {{name}}?',
  signOutMessage: 'The data saved on this device for offline use will be removed.',
  unsentWarning_one:
    '{{count}} change has not been sent. It stays on this device and is sent the next time you sign in here.',
  unsentWarning_other:
    '{{count}} changes have not been sent. They stay on this device and are sent the next time you sign in here.',
  unsubmittedWarning_one:
    '{{count}} round has not been submitted. Your answers stay on this device, and you can finish it the next time you sign in here.',
  unsubmittedWarning_other:
    '{{count}} rounds have not been submitted. Your answers stay on this device, and you can finish them the next time you sign in here.',
  version: 'Plantroom {{version}}',
};
