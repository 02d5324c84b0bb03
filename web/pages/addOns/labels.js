export const KEY_SCOPE_OPTIONS = [
  {
    value: 'reports',
    label: 'Read reports',
    description: 'Scores, visits, photos, missions and CSV exports',
  },
  {
    value: 'imports',
    label: 'Import files',
    description: 'Sales, stores, products, assortments and visit plans',
  },
];

export const EVENT_OPTIONS = [
  {
    value: 'visit.synced',
    label: 'Visit synced',
    description: 'A submitted visit has arrived with all of its photos',
  },
  {
    value: 'visit.rejected',
    label: 'Visit rejected',
    description: 'A supervisor sent a visit back to its rep',
  },
  {
    value: 'mission.created',
    label: 'Mission created',
    description: 'A sales import suggested a mission',
  },
];

export const DELIVERY_STATUS_LABELS = {
  pending: { label: 'Pending', tone: 'warning', icon: 'clock-outline' },
  succeeded: { label: 'Delivered', tone: 'success', icon: 'check' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle-outline' },
};

const LABELS_BY_VALUE = Object.fromEntries([
  ...[...KEY_SCOPE_OPTIONS, ...EVENT_OPTIONS].map(({ value, label }) => [
    value,
    label,
  ]),
  ['webhook.test', 'Test'],
]);

/** Returns the label of a key's scope or of an event type. */
export const getLabel = value => LABELS_BY_VALUE[value];
