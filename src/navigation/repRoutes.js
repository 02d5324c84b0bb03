import { CameraScreen } from '../screens/camera/CameraScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { PriceCheckScreen } from '../screens/priceCheck/PriceCheckScreen';
import { RouteScreen } from '../screens/route/RouteScreen';
import { ShelfScreen } from '../screens/shelf/ShelfScreen';
import { StockScreen } from '../screens/stock/StockScreen';
import { StoreVisitScreen } from '../screens/storeVisit/StoreVisitScreen';
import { VisitSummaryScreen } from '../screens/visitSummary/VisitSummaryScreen';

export const repRoutes = {
  tabs: [
    { name: 'Route', icon: 'map-marker-path', component: RouteScreen },
    { name: 'History', icon: 'history', component: HistoryScreen },
  ],
  screens: {
    StoreVisit: StoreVisitScreen,
    VisitSummary: VisitSummaryScreen,
    Camera: CameraScreen,
    PhotoViewer: PhotoViewerScreen,
    Shelf: ShelfScreen,
    Stock: StockScreen,
    PriceCheck: PriceCheckScreen,
  },
};
