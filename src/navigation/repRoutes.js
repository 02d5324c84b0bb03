import { PriceCheckScreen } from '../screens/priceCheck/PriceCheckScreen';
import { ShelfScreen } from '../screens/shelf/ShelfScreen';
import { StockScreen } from '../screens/stock/StockScreen';

export const repRoutes = {
  tabs: [],
  screens: {
    Shelf: ShelfScreen,
    Stock: StockScreen,
    PriceCheck: PriceCheckScreen,
  },
};
