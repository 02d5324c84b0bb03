import { useSelector } from 'react-redux';
import { selectVisitStore } from '../../store/repVisitSelectors';
import { selectVisit } from '../../store/visitSelectors';
import { Header } from '../layout/Header';
import { SaveFailureBanner } from '../sync/SaveFailureBanner';
import { useVisitId } from './VisitContext';

/** A Header with the open visit's store as its subtitle, above the banner of a failed save. */
export function VisitHeader(props) {
  const visitId = useVisitId();
  const storeName = useSelector(
    state => selectVisitStore(state, selectVisit(state, visitId)).name,
  );
  return (
    <>
      <Header {...props} subtitle={storeName} />
      <SaveFailureBanner visitId={visitId} />
    </>
  );
}
