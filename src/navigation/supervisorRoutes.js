import { CameraScreen } from '../screens/camera/CameraScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { StoreListScreen } from '../screens/dashboard/StoreListScreen';
import { VisitListScreen } from '../screens/dashboard/VisitListScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { StoreReportScreen } from '../screens/storeReport/StoreReportScreen';
import { UnscoredAnswersScreen } from '../screens/visitReport/UnscoredAnswersScreen';
import { VisitReportScreen } from '../screens/visitReport/VisitReportScreen';

export const supervisorRoutes = {
  tabs: [
    {
      name: 'Dashboard',
      icon: 'view-dashboard-outline',
      component: DashboardScreen,
    },
    { name: 'Setup', icon: 'storefront-outline', component: SetupScreen },
  ],
  screens: {
    StoreList: StoreListScreen,
    VisitList: VisitListScreen,
    StoreReport: StoreReportScreen,
    VisitReport: VisitReportScreen,
    UnscoredAnswers: UnscoredAnswersScreen,
    Camera: CameraScreen,
    PhotoViewer: PhotoViewerScreen,
  },
};
