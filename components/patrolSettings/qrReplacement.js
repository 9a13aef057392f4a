export const QR_REPLACEMENT_CONFIRMATION = {
  title: 'Replace this QR code?',
  message:
    'New patrols will accept only the new label. Patrols that have already started still need the old one.',
  confirmLabel: 'Replace',
  isDestructive: true,
};
