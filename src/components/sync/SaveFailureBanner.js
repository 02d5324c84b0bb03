import { useDispatch, useSelector } from 'react-redux';
import { saveAnswers } from '../../store/captureThunks';
import { selectHasSaveFailure } from '../../store/visitSelectors';
import { Banner } from '../display/Banner';

/** The strip under a header while a visit has answers that the phone could not store. */
export function SaveFailureBanner({ visitId }) {
  const dispatch = useDispatch();
  const hasSaveFailure = useSelector(state =>
    selectHasSaveFailure(state, visitId),
  );
  return hasSaveFailure ? (
    <Banner
      isStrip
      tone="danger"
      title="Your last answers aren’t saved."
      message="Free up storage on this phone, and keep the app open."
      trailing="Retry"
      onPress={() => dispatch(saveAnswers(visitId))}
    />
  ) : null;
}
