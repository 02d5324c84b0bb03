import { Banner } from '../../../components';
import { getStatusNotice } from '../../../domain/visitReport';

/** Says why a visit has no scores, or lacks photos. */
export function StatusNotice({ visit }) {
  const notice = getStatusNotice(visit);
  return notice && <Banner {...notice} />;
}
