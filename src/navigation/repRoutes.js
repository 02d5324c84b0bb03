import { CameraScreen } from '../screens/camera/CameraScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { PriceCheckScreen } from '../screens/priceCheck/PriceCheckScreen';
import { ShelfScreen } from '../screens/shelf/ShelfScreen';
import { StockScreen } from '../screens/stock/StockScreen';

export const repRoutes = {
  tabs: [],
  screens: {
    Camera: CameraScreen,
    PhotoViewer: PhotoViewerScreen,
    Shelf: ShelfScreen,
    Stock: StockScreen,
    PriceCheck: PriceCheckScreen,
  },
};
