import { DashboardPage } from './pages/dashboard/DashboardPage';

/** The signed-in pages, by path under /portal. The sidebar lists those with a `label`, in order. */
export const ROUTES = [
  {
    path: '/',
    Component: DashboardPage,
    label: 'Dashboard',
    icon: 'view-dashboard-outline',
  },
];
