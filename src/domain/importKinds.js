const MEGABYTE = 1024 * 1024;
const MAXIMUM_FILE_SIZE_MB = 100;

export const FILE_LIMIT_TEXT = `CSV or Excel (.xlsx), up to ${MAXIMUM_FILE_SIZE_MB} MB`;

/**
 * What users are told about each kind of import. The column labels are the template's headers, and
 * one of `alternativeColumns` is required. `titleFields` name a previewed row, by the first with a value.
 */
export const IMPORT_KINDS = {
  stores: {
    label: 'Stores',
    icon: 'storefront-outline',
    noun: 'store',
    summary: 'Add and update stores and groups',
    rule: 'One row per store. A code that you already have updates that store, and blank cells change nothing.',
    requiredColumns: ['Store code', 'Name'],
    optionalColumns: [
      'Store group',
      'Address',
      'Contact name',
      'Contact phone',
      'Latitude',
      'Longitude',
      'Radius (m)',
    ],
    titleFields: ['name', 'code'],
    nextActionTitle: 'View stores',
  },
  products: {
    label: 'Products',
    icon: 'package-variant-closed',
    noun: 'product',
    summary: 'Add and update products and prices',
    rule: 'One row per product. A SKU that you already have updates that product, and blank cells change nothing.',
    requiredColumns: ['SKU', 'Name'],
    optionalColumns: [
      'Brand',
      'Category',
      'Own brand',
      'Suggested price',
      'Price tolerance (%)',
      'Minimum stock',
    ],
    titleFields: ['name', 'sku'],
    nextActionTitle: 'View products',
  },
  assortments: {
    label: 'Assortments',
    icon: 'format-list-checks',
    noun: 'listing',
    summary: 'List the products that each store group carries',
    rule: 'One row per store group and product. Add the groups and the products first.',
    requiredColumns: ['Store group', 'SKU'],
    optionalColumns: ['Suggested price', 'Minimum stock'],
    titleFields: ['group'],
    nextActionTitle: 'View assortments',
  },
  visits: {
    label: 'Visits',
    icon: 'calendar-month-outline',
    noun: 'visit',
    summary: 'Plan who visits which store, and when',
    rule: 'One row per visit. Invite the reps and add the stores first.',
    requiredColumns: ['Rep email', 'Store code', 'Date'],
    optionalColumns: [],
    titleFields: ['repEmail'],
    nextActionTitle: 'View the plan',
  },
  sales: {
    label: 'Sales',
    icon: 'chart-box-outline',
    noun: 'row',
    summary: 'Turn sales and stock figures into missions',
    rule: 'One row per store, product and period. Add the stores and the products first. If the file has no dates, you give one for all of it.',
    requiredColumns: ['Store code', 'SKU'],
    alternativeColumns: ['Units sold', 'Stock on hand'],
    optionalColumns: ['Period end'],
    titleFields: [],
    nextActionTitle: 'Review missions',
  },
};

/** Returns why `file` is refused without an upload, or null. Its `size` is null when unknown. */
export function getFileRefusal(file) {
  return file.size > MAXIMUM_FILE_SIZE_MB * MEGABYTE
    ? `The file is larger than ${MAXIMUM_FILE_SIZE_MB} MB. Split it into smaller files.`
    : null;
}
