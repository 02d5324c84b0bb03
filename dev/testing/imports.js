const IMPORT_ID = '0b8f5c1e-6f0a-4d53-9c55-3d1f2a7e9b10';

export function buildImportResult(overrides) {
  return {
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    missionCounts: null,
    firstVisitDate: null,
    skippedCount: 0,
    skippedRows: [],
    ...overrides,
  };
}

/** Builds the preview of a sales file. `headers` overrides the column of a field. */
export function buildSalesPreview({
  headers,
  questions = [],
  ...overrides
} = {}) {
  const headersByField = {
    storeCode: 'Store',
    sku: 'Item',
    periodEnd: 'Week',
    unitsSold: 'Units',
    stockOnHand: null,
    ...headers,
  };
  return {
    id: IMPORT_ID,
    kind: 'sales',
    fileName: 'week-02.csv',
    columns: ['Store', 'Item', 'Week', 'Shipped', 'Units'].map(header => ({
      header,
      sampleValues: [],
    })),
    fields: Object.entries(headersByField).map(([field, header]) => ({
      field,
      label: field,
      isRequired: false,
      header,
    })),
    isMappingRemembered: false,
    questions: questions.map(question => ({
      message: '',
      choices: [],
      exampleValue: null,
      ...question,
    })),
    result: questions.length > 0 ? null : buildImportResult(),
    parsedRows: [],
    ...overrides,
  };
}

export function buildImportRecord(overrides) {
  return {
    id: IMPORT_ID,
    kind: 'sales',
    fileName: 'week-02.csv',
    userName: 'Test Supervisor',
    createdAt: '2027-01-12T09:00:00Z',
    status: 'succeeded',
    progressPct: 100,
    errorMessage: null,
    result: buildImportResult(),
    ...overrides,
  };
}
