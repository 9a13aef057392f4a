const STATUS_BADGES = {
  expected: { label: 'Expected', tone: 'indigo' },
  on_site: { label: 'On site', tone: 'green' },
  completed: { label: 'Left', tone: 'grey' },
  cancelled: { label: 'Cancelled', tone: 'red' },
};

export function getVisitBadge(visit) {
  return { ...STATUS_BADGES[visit.status], isPending: visit.isPending };
}
