import uuid from 'react-native-uuid';

const table = 'visits';

export const buildCreation = ({ storeId, repId, date }) => ({
  table,
  id: uuid.v4(),
  changes: { storeId, repId, date },
});

export const buildMove = ({ id }, date) => ({ table, id, changes: { date } });

export const buildDeletion = ({ id }) => ({ table, id, op: 'delete' });

/** A visit's `repId` never changes, so another visit replaces it. */
export const buildReassignment = (visit, { repId, date }) => [
  buildDeletion(visit),
  buildCreation({ storeId: visit.storeId, repId, date }),
];
