import { randomUUID } from 'node:crypto';
import {
  buildForm,
  buildFormField,
  buildGroup,
  buildPlanogramItem,
  buildPopMaterial,
  buildProduct,
  buildStore,
} from '../../dev/testing/records';
import { addCalendarDays, toCalendarDate } from '../../src/domain/dates';

// The supervisor never deletes a store or product with this prefix, so some missions stay open.
const PERMANENT_PREFIX = 'KEEP-';

const createCode = (prefix = '') => `${prefix}${randomUUID().slice(0, 13)}`;

export const isDeletable = ({ code, sku }) =>
  !(code ?? sku).startsWith(PERMANENT_PREFIX);

export const getDateFromToday = dayCount =>
  addCalendarDays(toCalendarDate(new Date()), dayCount);

export const buildNewStore = groupId =>
  buildStore({ code: createCode(), groupId });

export const buildNewProduct = random =>
  buildProduct({
    sku: createCode(),
    isOwnBrand: random.drawBoolean(),
    suggestedPrice: random.drawItem([null, '2.50', '2.50']),
    minStock: random.drawItem([0, 6, 6]),
  });

/** Creates a catalog whose visits have every kind of task, as `supervisor`, an API client. */
export async function createCatalog({ random }, supervisor) {
  const group = buildGroup();
  const groupId = group.id;
  const fields = [
    buildFormField({ id: 'comment', required: true }),
    buildFormField({ id: 'temperature', type: 'number', label: 'Temperature' }),
  ];
  const recordsByTable = {
    storeGroups: [group],
    stores: [groupId, null, groupId, null].flatMap(storeGroupId => [
      buildNewStore(storeGroupId),
      buildStore({ code: createCode(PERMANENT_PREFIX), groupId: storeGroupId }),
    ]),
    products: [
      buildNewProduct(random),
      buildNewProduct(random),
      buildProduct({
        sku: createCode(PERMANENT_PREFIX),
        suggestedPrice: '2.50',
        minStock: 6,
      }),
    ],
    planogramItems: [buildPlanogramItem({ groupId })],
    popMaterials: [buildPopMaterial({ groupId })],
    forms: [buildForm({ fields })],
  };
  await supervisor.push(
    Object.entries(recordsByTable).flatMap(([table, records]) =>
      records.map(({ id, ...data }) => ({ table, recordId: id, data })),
    ),
  );
}

/** Imports a sales file that suggests a mission for each store and product. */
export async function suggestMissions({ apiUrl }, supervisor, periodEnd) {
  const { stores, products } = await supervisor.pull();
  const isActive = record => record.deletedAt === null;
  const lines = [
    'storeCode,sku,periodEnd,unitsSold,stockOnHand',
    ...stores
      .filter(isActive)
      .flatMap(({ code }) =>
        products
          .filter(isActive)
          .map(({ sku }) => `${code},${sku},${periodEnd},96,0`),
      ),
  ];
  const body = new FormData();
  body.append('file', new Blob([lines.join('\n')]), 'sales.csv');
  const response = await fetch(`${apiUrl}/missions/import`, {
    method: 'POST',
    headers: { Authorization: supervisor.authorization },
    body,
  });
  if (!response.ok) {
    throw new Error(`The sales import failed: ${await response.text()}`);
  }
}
