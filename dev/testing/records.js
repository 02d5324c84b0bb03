/** Builders of valid API records for tests. */
import uuid from 'react-native-uuid';
import { createVisitDocument } from '../../src/domain/visitDocument';

/** The date of the test clock. */
export const TODAY = '2027-01-12';

export const SCORE_TARGETS = {
  shareOfShelfPct: null,
  availabilityPct: 95,
  stockCompliancePct: 90,
  planogramCompliancePct: 90,
  priceCompliancePct: 90,
  popCompliancePct: 90,
};

const createBuilder = defaults => overrides => ({
  id: uuid.v4(),
  ...defaults,
  ...overrides,
});

export const buildOrganization = createBuilder({
  name: 'Test Beverages',
  timeZone: 'UTC',
  currency: 'USD',
  scoreTargets: SCORE_TARGETS,
});

export const buildUser = createBuilder({
  email: 'rep@example.com',
  displayName: 'Test Rep',
  role: 'rep',
  active: true,
});

export const buildGroup = createBuilder({ name: 'Supermarkets' });

export const buildStore = createBuilder({
  code: 'S1',
  name: 'Northgate Market',
  address: '214 Alder Street',
  contactName: null,
  contactPhone: null,
  lat: 45.5,
  lng: -122.6,
  geofenceM: 150,
  groupId: null,
});

export const buildProduct = createBuilder({
  sku: 'COLA-600',
  name: 'Cola 600 ml',
  brand: 'Fizz',
  category: 'Soft drinks',
  isOwnBrand: true,
  suggestedPrice: null,
  priceTolerancePct: 5,
  minStock: 0,
});

export const buildAssortmentItem = createBuilder({
  suggestedPrice: null,
  minStock: null,
});

export const buildPlanogramItem = createBuilder({
  text: 'Brand block at eye level',
  refImageKey: null,
  sortIndex: 0,
});

export const buildPopMaterial = createBuilder({
  name: 'Shelf strip',
  refImageKey: null,
  sortIndex: 0,
});

export const buildFormField = createBuilder({
  type: 'text',
  label: 'Comment',
  required: false,
  options: [],
  minimum: null,
  maximum: null,
  showIf: null,
});

export const buildForm = createBuilder({
  title: 'Cooler check',
  fields: [buildFormField()],
  formVersion: 1,
  published: true,
  groupIds: [],
  storeIds: [],
});

export const buildMission = createBuilder({
  title: 'Restock Cola 600 ml',
  reason: 'Sold 96, stock 0',
  requiredAction: 'Refill the shelf.',
  rule: 'oos',
  productId: null,
  productName: null,
  requiresPhoto: true,
});

export const buildVisit = createBuilder({
  date: TODAY,
  status: 'planned',
  isUnplanned: false,
  submissionRevision: 0,
  rejectionNote: null,
  skipReason: null,
  skipNote: null,
  flags: [],
  scores: null,
  missions: [],
  document: null,
  receipt: 'receipt',
});

export const buildPhoto = createBuilder({
  ownerType: 'shelf',
  ownerId: null,
  ownerKey: null,
  takenAt: '2027-01-12T09:05:00.000Z',
  lat: 45.5,
  lng: -122.6,
});

/** Returns a checked-in visit document whose snapshot has the lists in `snapshot`. */
export function buildVisitDocument(snapshot, overrides) {
  const configSnapshot = {
    geofenceM: 150,
    scoreTargets: SCORE_TARGETS,
    products: [],
    planogramItems: [],
    popMaterials: [],
    forms: [],
    missions: [],
    ...snapshot,
  };
  const checkIn = {
    at: '2027-01-12T09:00:00.000Z',
    lat: 45.5,
    lng: -122.6,
    accuracyM: 8,
    distanceM: 40,
    isMocked: false,
  };
  return { ...createVisitDocument(configSnapshot, checkIn), ...overrides };
}
