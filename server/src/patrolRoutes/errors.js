export const patrolRouteErrors = {
  checkpoint_unknown: {
    status: 400,
    field: 'checkpointIds',
    message: 'One of these checkpoints no longer exists at this site',
  },
  route_version_unknown: {
    status: 400,
    field: 'routeVersionId',
    message: 'This version does not belong to the route',
  },
};
