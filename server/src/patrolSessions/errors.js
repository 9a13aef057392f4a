import { NOT_ON_ROUTE_MESSAGE } from '@gatebook/domain/patrols';

export const patrolSessionErrors = {
  checkpoint_not_on_route: { status: 400, field: 'qrValue', message: NOT_ON_ROUTE_MESSAGE },
  scan_outside_patrol: {
    status: 400,
    field: 'scannedAt',
    message: 'Enter a time between the start and the end of the patrol',
  },
  patrol_ended: { status: 409, message: 'This patrol had already ended' },
  checkpoint_scanned: { status: 409, message: 'This checkpoint already has a scan' },
  checkpoint_not_scanned: { status: 409, message: 'This checkpoint has no scan' },
};
