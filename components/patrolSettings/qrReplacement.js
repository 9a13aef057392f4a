export const QR_REPLACEMENT_CONFIRMATION = {
  title: 'Replace this QR code?',
  message:
    'New patrols will accept only the new label. Patrols that have already started accept both.',
  confirmLabel: 'Replace',
  isDestructive: true,
};
