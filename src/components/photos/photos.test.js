import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import {
  AppProviders,
  Button,
  PhotoStrip,
  Text,
  useReferenceCapture,
} from '..';
import { createTestPhone } from '../../../dev/testing/createTestPhone';
import { buildPhoto, buildUser } from '../../../dev/testing/records';
import { pressButton } from '../../../dev/testing/renderRoute';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { getPhotoPath } from '../../domain/filePaths';
import { CameraScreen } from '../../screens/camera/CameraScreen';
import { PhotoViewerScreen } from '../../screens/photoViewer/PhotoViewerScreen';
import { ServicesProvider } from '../../services/ServicesContext';

const Stack = createStackNavigator();
const URLS = { url: '/media/original.jpg', thumbnailUrl: '/media/small.jpg' };

function renderStack({ store, services }, HostScreen) {
  return render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <Provider store={store}>
            <AppProviders>
              <NavigationContainer>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Host" component={HostScreen} />
                  <Stack.Screen name="Camera" component={CameraScreen} />
                  <Stack.Screen
                    name="PhotoViewer"
                    component={PhotoViewerScreen}
                  />
                </Stack.Navigator>
              </NavigationContainer>
            </AppProviders>
          </Provider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
}

const startPhone = async () =>
  startTestStore(
    await createTestPhone({ user: buildUser({ role: 'supervisor' }) }),
  );

describe('a photo that is not on the phone', () => {
  async function openPhoto(phone, overrides) {
    const photos = [buildPhoto({ label: 'Shelf', ...overrides })];
    await renderStack(phone, () => <PhotoStrip photos={photos} />);
    await pressButton(/^Photo 1 of 1/);
  }

  async function expectOriginalShown({ services }) {
    expect(await screen.findByLabelText('Shelf')).toHaveProp('source', {
      uri: `${services.apiUrl}${URLS.url}`,
    });
  }

  test('loads from the signed URL that the server gives for its id', async () => {
    const phone = await startPhone();
    phone.api.addRoute(/^GET \/photos\//, () => ({ data: URLS }));

    await openPhoto(phone);

    await expectOriginalShown(phone);
  });

  test('loads from a report’s URL without a request', async () => {
    const phone = await startPhone();

    await openPhoto(phone, { state: 'uploaded', urls: URLS });

    await expectOriginalShown(phone);
    expect(phone.api.listRequests(/^GET \/photos\//)).toEqual([]);
  });

  test.each([
    ['pending', 'It appears once the phone that took it has synced.'],
    ['lost', 'The rep’s phone could not upload this photo.'],
  ])('explains the state %s', async (state, message) => {
    await openPhoto(await startPhone(), { state, urls: null });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('asks for a connection while offline', async () => {
    const phone = await startPhone();
    phone.services.network.setOnline(false);

    await openPhoto(phone);

    expect(await screen.findByText(/Reconnect to see it/)).toBeOnTheScreen();
  });
});

describe('a reference image', () => {
  function EditorScreen() {
    const [imageKey, setImageKey] = useState(null);
    const { openCamera, queueImage } = useReferenceCapture(setImageKey);
    return (
      <>
        {imageKey && <Text testID="image-key">{imageKey}</Text>}
        <Button title="Capture" onPress={() => openCamera('Shelf strip')} />
        <Button title="Save" onPress={() => queueImage(imageKey)} />
      </>
    );
  }

  async function captureImage() {
    const phone = await startPhone();
    await renderStack(phone, EditorScreen);
    await pressButton('Capture');
    await pressButton('Shutter');
    await pressButton('Use photo');
    const { props } = await screen.findByTestId('image-key');
    const path = getPhotoPath(phone.user.id, props.children);
    return { ...phone, hasFile: () => phone.services.files.exists(path) };
  }

  test('is uploaded and kept once its screen saves', async () => {
    const { api, hasFile } = await captureImage();

    await pressButton('Save');
    await waitFor(() =>
      expect(api.listRequests(/^POST \/photos/)).toHaveLength(1),
    );
    await screen.unmount();

    expect(await hasFile()).toBe(true);
  });

  test('is removed when its screen closes without saving', async () => {
    const { api, hasFile } = await captureImage();
    expect(await hasFile()).toBe(true);

    await screen.unmount();

    expect(await hasFile()).toBe(false);
    expect(api.listRequests(/^POST \/photos/)).toEqual([]);
  });
});
