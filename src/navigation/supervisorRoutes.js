import { CameraScreen } from '../screens/camera/CameraScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';

export const supervisorRoutes = {
  tabs: [{ name: 'Setup', icon: 'storefront-outline', component: SetupScreen }],
  screens: {
    Camera: CameraScreen,
    PhotoViewer: PhotoViewerScreen,
  },
};
