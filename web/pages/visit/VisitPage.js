import { Link, useParams } from 'react-router';
import { useGetVisitReportQuery } from '../../../src/api/reports';
import {
  formatLongDate,
  formatStoreCode,
} from '../../../src/domain/formatting';
import { getStatusNotice } from '../../../src/domain/visitReport';
import {
  Card,
  Chip,
  FlagChips,
  Notice,
  PageHeader,
  QueryState,
  Skeleton,
  UnplannedChip,
  VisitStatusChip,
} from '../../components';
import { useReportFilter } from '../../filter/useReportFilter';
import { useVisitList } from '../visits/useVisitList';
import { ReviewControls } from './ReviewControls';
import styles from './visit.module.css';
import { VisitAnswers, VisitPhotos } from './VisitAnswers';
import {
  CheckInCard,
  HistoryCard,
  ProblemsCard,
  VisitScores,
} from './VisitDetails';

function VisitReport({ visit }) {
  const { getFilteredPath } = useReportFilter();
  const { document: visitDocument } = visit;
  const notice = getStatusNotice(visit);

  return (
    <>
      <div className={styles.status}>
        <VisitStatusChip visit={visit} />
        <UnplannedChip visit={visit} />
        {visit.reviewedAt && (
          <Chip tone="info" icon="check-all" label="Reviewed" />
        )}
        <FlagChips flags={visit.flags} />
        <Link
          className="screen-only"
          to={getFilteredPath(`/stores/${visit.storeId}`)}
        >
          Store report
        </Link>
      </div>
      {notice && (
        <Notice tone={notice.tone} icon={notice.icon}>
          <strong>{notice.title}</strong>
          <p>{notice.message}</p>
        </Notice>
      )}
      {visit.scores && <VisitScores visit={visit} />}
      <div className={styles.columns}>
        {/* The server receives a visit's answers at check-out. */}
        {visit.checkOutAt && (
          <div className={styles.mainColumn}>
            <VisitPhotos visitDocument={visitDocument} photos={visit.photos} />
            <VisitAnswers visitDocument={visitDocument} />
          </div>
        )}
        <div className={styles.sideColumn}>
          {visitDocument && <CheckInCard visitDocument={visitDocument} />}
          {visit.checkOutAt && <ProblemsCard visitDocument={visitDocument} />}
          {visit.history.length > 0 && <HistoryCard visit={visit} />}
        </div>
      </div>
    </>
  );
}

export function VisitPage() {
  const { visitId } = useParams();
  const list = useVisitList();
  const query = useGetVisitReportQuery(visitId);
  const visit = query.currentData;

  return (
    <>
      <div className={styles.header}>
        <PageHeader
          title={visit?.storeName ?? 'Visit'}
          subtitle={
            visit &&
            [
              formatLongDate(visit.date),
              visit.repName,
              formatStoreCode(visit.storeCode),
              visit.groupName,
            ]
              .filter(Boolean)
              .join(' · ')
          }
          back={{ to: list.listPath, label: 'Visits' }}
        >
          <ReviewControls visitId={visitId} visit={visit} list={list} />
        </PageHeader>
      </div>
      {/* The previous visit's answers must not stand in for those that are loading. */}
      <QueryState
        query={{ ...query, data: visit }}
        skeleton={
          <Card isFlush>
            <Skeleton rowHeight={64} />
          </Card>
        }
      >
        {() => <VisitReport key={visitId} visit={visit} />}
      </QueryState>
    </>
  );
}
