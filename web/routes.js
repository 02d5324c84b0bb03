import { DashboardPage } from './pages/dashboard/DashboardPage';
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
];
