import { getAudience } from '../../domain/formDefinition';
import { formatCount } from '../../domain/formatting';
import { selectRecord } from '../../store/recordSelectors';
import { selectQueueItems } from '../../store/syncSlice';

/** Returns "Version 2", unless an edit is queued: the server numbers the versions. */
export function selectVersionText(state, form) {
  const isQueued = selectQueueItems(state).some(
    item => item.recordId === form.id && item.state !== 'failed',
  );
  return isQueued ? 'Waiting to sync' : `Version ${form.formVersion}`;
}

function describeTargets(state, table, ids, noun) {
  const records = ids
    .map(id => selectRecord(state, table, id))
    .filter(record => record?.deletedAt === null);
  return records.length > 1
    ? formatCount(records.length, noun)
    : records[0]?.name;
}

/** Returns where the published `form` goes: "All stores", or "Supermarkets and 3 stores". */
export function selectAudienceText(state, form) {
  if (getAudience(form) === 'all') {
    return 'All stores';
  }
  const texts = [
    describeTargets(state, 'storeGroups', form.groupIds, 'group'),
    describeTargets(state, 'stores', form.storeIds, 'store'),
  ];
  return texts.filter(Boolean).join(' and ') || 'No stores';
}
