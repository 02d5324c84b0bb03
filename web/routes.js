import { PHANTOM_STOCK_ICON } from '../src/domain/phantomStock';
import { AddOnsPage } from './pages/addOns/AddOnsPage';
import { DashboardPage } from './pages/dashboard/DashboardPage';
import { FormsPage } from './pages/forms/FormsPage';
import { ImportResultPage } from './pages/imports/ImportResultPage';
import { ImportsPage } from './pages/imports/ImportsPage';
import { MissionOutcomesPage } from './pages/missions/MissionOutcomesPage';
import { MissionsPage } from './pages/missions/MissionsPage';
import { PhantomStockPage } from './pages/phantomStock/PhantomStockPage';
import { PhotosPage } from './pages/photos/PhotosPage';
import { ProductsPage } from './pages/products/ProductsPage';
import { SettingsPage } from './pages/settings/SettingsPage';
import { StoreReportPage } from './pages/stores/StoreReportPage';
import { StoresPage } from './pages/stores/StoresPage';
import { VisitPage } from './pages/visit/VisitPage';
import { FlaggedBadge } from './pages/visits/FlaggedBadge';
import { VisitsPage } from './pages/visits/VisitsPage';

/** The signed-in pages, by path under /portal. The sidebar lists those with a `label`, in order. */
export const ROUTES = [
  {
    path: '/',
    Component: DashboardPage,
    label: 'Dashboard',
    icon: 'view-dashboard-outline',
  },
  {
    path: '/visits',
    Component: VisitsPage,
    label: 'Visits',
    icon: 'clipboard-check-outline',
    Badge: FlaggedBadge,
  },
  { path: '/visits/:visitId', Component: VisitPage },
  {
    path: '/stores',
    Component: StoresPage,
    label: 'Stores',
    icon: 'storefront-outline',
  },
  { path: '/stores/:storeId', Component: StoreReportPage },
  {
    path: '/products',
    Component: ProductsPage,
    label: 'Products',
    icon: 'package-variant-closed',
  },
  {
    path: '/phantom-stock',
    Component: PhantomStockPage,
    label: 'Phantom stock',
    icon: PHANTOM_STOCK_ICON,
  },
  {
    path: '/photos',
    Component: PhotosPage,
    label: 'Photos',
    icon: 'image-multiple-outline',
  },
  { path: '/forms', Component: FormsPage, label: 'Forms', icon: 'form-select' },
  {
    path: '/missions',
    Component: MissionsPage,
    label: 'Missions',
    icon: 'target',
  },
  { path: '/missions/results', Component: MissionOutcomesPage },
  {
    path: '/imports',
    Component: ImportsPage,
    label: 'Imports',
    icon: 'file-upload-outline',
  },
  { path: '/imports/:importId', Component: ImportResultPage },
  {
    path: '/add-ons',
    Component: AddOnsPage,
    label: 'Add-ons',
    icon: 'puzzle-outline',
  },
  {
    path: '/settings',
    Component: SettingsPage,
    label: 'Settings',
    icon: 'cog-outline',
  },
];
