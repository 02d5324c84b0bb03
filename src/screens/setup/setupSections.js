import { selectRecords } from '../../store/recordSelectors';

const countRecords = table => state => selectRecords(state, table).length;

/** The Setup menu. A row opens `screenName`, and shows `selectCount(state)` if it has one. */
export const SETUP_SECTIONS = [
  {
    title: 'What reps check',
    rows: [
      {
        icon: 'storefront-outline',
        title: 'Stores',
        subtitle: 'Addresses, contacts and positions',
        screenName: 'Stores',
        selectCount: countRecords('stores'),
      },
      {
        icon: 'package-variant-closed',
        title: 'Products',
        subtitle: 'Prices and minimum stock',
        screenName: 'Products',
        selectCount: countRecords('products'),
      },
      {
        icon: 'store-cog-outline',
        title: 'Store groups',
        subtitle: 'Assortment, planogram and POP',
        screenName: 'StoreGroups',
        selectCount: countRecords('storeGroups'),
      },
    ],
  },
  {
    title: 'Files',
    rows: [
      {
        icon: 'file-import-outline',
        title: 'Imports',
        subtitle: 'Import a file, or see earlier results',
        screenName: 'ImportHistory',
      },
    ],
  },
];
