import { CameraScreen } from '../screens/camera/CameraScreen';
import { ChooseStoreScreen } from '../screens/chooseStore/ChooseStoreScreen';
import { FacingMarkersScreen } from '../screens/facingMarkers/FacingMarkersScreen';
import { FormFillScreen } from '../screens/formFill/FormFillScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MissionScreen } from '../screens/mission/MissionScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { PlacementEditorScreen } from '../screens/placements/PlacementEditorScreen';
import { PlacementsScreen } from '../screens/placements/PlacementsScreen';
import { PlanogramScreen } from '../screens/planogram/PlanogramScreen';
import { PopScreen } from '../screens/pop/PopScreen';
import { PriceCheckScreen } from '../screens/priceCheck/PriceCheckScreen';
import { RouteScreen } from '../screens/route/RouteScreen';
import { ShelfScreen } from '../screens/shelf/ShelfScreen';
import { StockScreen } from '../screens/stock/StockScreen';
import { StoreVisitScreen } from '../screens/storeVisit/StoreVisitScreen';
import { VisitSummaryScreen } from '../screens/visitSummary/VisitSummaryScreen';

export const repRoutes = {
  tabs: [
    { name: 'Route', icon: 'map-marker-path', getComponent: () => RouteScreen },
    { name: 'History', icon: 'history', getComponent: () => HistoryScreen },
  ],
  screens: {
    Planogram: () => PlanogramScreen,
    Pop: () => PopScreen,
    Placements: () => PlacementsScreen,
    PlacementEditor: () => PlacementEditorScreen,
    Mission: () => MissionScreen,
    FormFill: () => FormFillScreen,
    ChooseStore: () => ChooseStoreScreen,
    StoreVisit: () => StoreVisitScreen,
    VisitSummary: () => VisitSummaryScreen,
    Camera: () => CameraScreen,
    PhotoViewer: () => PhotoViewerScreen,
    Shelf: () => ShelfScreen,
    FacingMarkers: () => FacingMarkersScreen,
    Stock: () => StockScreen,
    PriceCheck: () => PriceCheckScreen,
  },
};
