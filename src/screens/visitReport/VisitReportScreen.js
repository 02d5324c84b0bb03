import { useState } from 'react';
import { useGetVisitReportQuery } from '../../api/reports';
import {
  Header,
  QueryFallback,
  Scorecard,
  Screen,
  ScrollBody,
  VisitAnswers,
} from '../../components';
import { StaleNotice, useQueryRefresh } from '../../components/reports';
import { formatShortDate } from '../../domain/formatting';
import { isVisitDone } from '../../domain/visitStatus';
import { RejectSheet } from './components/RejectSheet';
import { ReviewFooter } from './components/ReviewFooter';
import { StatusNotice } from './components/StatusNotice';
import { StorePositionRow } from './components/StorePositionRow';
import { VisitFacts } from './components/VisitFacts';
import { VisitHistory } from './components/VisitHistory';

function VisitBody({ visit, ...refreshProps }) {
  const { document: visitDocument, photos, scores, flags } = visit;
  const summary = (
    <>
      <StatusNotice visit={visit} />
      {scores && (
        <Scorecard
          visitDocument={visitDocument}
          scores={scores}
          flags={flags}
        />
      )}
      <VisitFacts visit={visit} />
      {visitDocument && <StorePositionRow visit={visit} />}
    </>
  );
  const history = <VisitHistory visit={visit} />;

  // The server receives a visit's answers at check-out.
  return visit.checkOutAt === null ? (
    <ScrollBody {...refreshProps}>
      {summary}
      {history}
    </ScrollBody>
  ) : (
    <VisitAnswers
      visitDocument={visitDocument}
      photos={photos}
      header={summary}
      footer={history}
      {...refreshProps}
    />
  );
}

export function VisitReportScreen({ navigation, route }) {
  const query = useGetVisitReportQuery(route.params.visitId);
  const refreshProps = useQueryRefresh(query);
  // A rejection applies to the revision that was on screen, even if a live update replaces it.
  const [rejectedVisit, setRejectedVisit] = useState(null);
  const visit = query.currentData;

  const storeAction = {
    icon: 'storefront-outline',
    label: 'Store Report',
    onPress: () =>
      navigation.navigate(
        'StoreReport',
        { storeId: visit.storeId },
        { pop: true },
      ),
  };

  return (
    <Screen
      header={
        <Header
          title="Visit Report"
          subtitle={
            visit && `${formatShortDate(visit.date)} · ${visit.storeName}`
          }
          actions={visit && [storeAction]}
        />
      }
      footer={
        visit &&
        isVisitDone(visit) && (
          <ReviewFooter
            visit={visit}
            onReject={() => setRejectedVisit(visit)}
          />
        )
      }
    >
      <StaleNotice query={query} />
      {visit ? (
        <VisitBody visit={visit} {...refreshProps} />
      ) : (
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      )}
      {rejectedVisit && (
        <RejectSheet
          visit={rejectedVisit}
          onClose={() => setRejectedVisit(null)}
        />
      )}
    </Screen>
  );
}
