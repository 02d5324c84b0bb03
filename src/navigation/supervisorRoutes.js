import { CameraScreen } from '../screens/camera/CameraScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';

export const supervisorRoutes = {
  tabs: [],
  screens: {
    Camera: CameraScreen,
    PhotoViewer: PhotoViewerScreen,
  },
};
