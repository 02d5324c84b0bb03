import { formatShortDate } from '../../domain/formatting';
import { isPhotoItem, isVisitItem, LOST_PHOTO_TABLE } from '../../domain/queue';
import { selectRecord } from '../../store/recordSelectors';
import { selectVisit } from '../../store/visitSelectors';

const RECORD_NOUNS = {
  storeGroups: 'Store group',
  stores: 'Store',
  products: 'Product',
  assortmentItems: 'Assortment item',
  planogramItems: 'Planogram item',
  popMaterials: 'POP material',
  forms: 'Form',
};

function describeVisit(state, noun, visit) {
  const store = selectRecord(state, 'stores', visit?.storeId);
  return store
    ? `${noun}: ${store.name}, ${formatShortDate(visit.date)}`
    : noun;
}

/** Returns the name of what a queue item carries, in the user's words. */
export function describeQueueItem(state, item) {
  const { table, recordId, data } = item;
  if (isPhotoItem(item) || table === LOST_PHOTO_TABLE) {
    return data.visitId === null
      ? 'Reference image'
      : describeVisit(state, 'Photo', selectVisit(state, data.visitId));
  }
  if (isVisitItem(item) || table === 'visits') {
    return describeVisit(state, 'Visit', selectVisit(state, recordId) ?? data);
  }
  const record = data ?? selectRecord(state, table, recordId);
  const name =
    record?.name ??
    record?.title ??
    record?.text ??
    selectRecord(state, 'products', record?.productId)?.name;
  return [RECORD_NOUNS[table], name].filter(Boolean).join(': ');
}
