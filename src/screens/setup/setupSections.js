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
      {
        icon: 'clipboard-text-outline',
        title: 'Forms',
        subtitle: 'Your own questions for a visit',
        screenName: 'Forms',
        selectCount: countRecords('forms'),
      },
    ],
  },
  {
    title: 'Your organization',
    rows: [
      {
        icon: 'account-group-outline',
        title: 'Team',
        subtitle: 'Invitations, roles and last sync',
        screenName: 'Team',
        selectCount: state =>
          selectRecords(state, 'users').filter(user => user.active).length,
      },
      {
        icon: 'domain',
        title: 'Organization',
        subtitle: 'Time zone, currency and score targets',
        screenName: 'OrganizationSettings',
      },
    ],
  },
  {
    title: 'Files',
    rows: [
      {
        icon: 'file-upload-outline',
        title: 'Imports',
        subtitle: 'Import a file, or see earlier results',
        screenName: 'ImportHistory',
      },
    ],
  },
];
