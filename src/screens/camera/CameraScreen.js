import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { ErrorState, Header, Screen, ScrollBody } from '../../components';
import { PhotoScreen } from '../../components/photos/PhotoScreen';
import { useLeaveWhenLocked } from '../../components/visits/useLeaveWhenLocked';
import { addVisitPhoto, refreshVisitPosition } from '../../store/captureThunks';
import { PermissionNotice } from './components/PermissionNotice';
import { Viewfinder } from './components/Viewfinder';
import { useCameraPermission } from './useCameraPermission';
import { usePhotoCapture } from './usePhotoCapture';

const INSTRUCTIONS = {
  shelf: 'Fit the whole category in the frame, competitors included.',
  planogram: 'Fit the whole shelf in the frame, from straight ahead.',
  pop: 'Show the material and where it sits.',
  placement: 'Show the whole display and its products.',
  mission: 'Show the shelf after your work.',
  form: 'Fill the frame with what the question asks for.',
  reference: 'Show how it should look in the store.',
};

/**
 * Takes one photo named `title`. With `visitId` and `owner` it joins that visit. Otherwise it is
 * a reference image, whose id goes to the `useReferenceCapture` of the route `returnRouteKey`.
 */
export function CameraScreen({ navigation, route }) {
  const { title, instruction, visitId, owner, returnRouteKey } = route.params;
  const dispatch = useDispatch();
  const { status, requestPermission } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  useLeaveWhenLocked(visitId);

  useEffect(() => {
    if (visitId) {
      dispatch(refreshVisitPosition(visitId)).catch(error =>
        console.warn(`Locating visit ${visitId} failed.`, error),
      );
    }
  }, [dispatch, visitId]);

  const capture = usePhotoCapture(async photo => {
    if (visitId) {
      await dispatch(addVisitPhoto(visitId, { ...owner, ...photo }));
    } else {
      navigation.dispatch({
        ...CommonActions.setParams({ capturedImageKey: photo.id }),
        source: returnRouteKey,
      });
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  if (status === null) {
    return <PhotoScreen title={title} />;
  }
  const header = <Header title="Camera" subtitle={title} />;
  if (status !== 'granted') {
    return (
      <PermissionNotice
        header={header}
        status={status}
        onRequest={requestPermission}
      />
    );
  }
  if (!hasFailed || capture.photoUri) {
    return (
      <Viewfinder
        title={title}
        instruction={
          instruction ?? INSTRUCTIONS[owner?.ownerType ?? 'reference']
        }
        capture={capture}
        onError={error => {
          console.warn('The camera failed.', error);
          setHasFailed(true);
        }}
      />
    );
  }
  return (
    <Screen header={header}>
      <ScrollBody>
        <ErrorState
          title="The camera didn’t start"
          message="Close any other app that uses it, then try again."
          onRetry={() => setHasFailed(false)}
        />
      </ScrollBody>
    </Screen>
  );
}
