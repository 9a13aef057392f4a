export const checkpointErrors = {
  qr_value_in_use: {
    status: 409,
    field: 'qrValue',
    message: 'Another checkpoint uses this QR value',
    constraint: 'checkpoints_qr_value_unique',
  },
  checkpoint_on_route: { status: 409, message: 'Remove this checkpoint from its routes first' },
};
