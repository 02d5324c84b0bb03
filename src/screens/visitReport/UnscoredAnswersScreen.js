import { useGetVisitReportQuery } from '../../api/reports';
import {
  Banner,
  Header,
  QueryFallback,
  Screen,
  ScrollBody,
  VisitAnswers,
} from '../../components';

/** The answers that a second phone submitted for a visit, from its history entry `entryId`. */
export function UnscoredAnswersScreen({ route }) {
  const { visitId, entryId } = route.params;
  const query = useGetVisitReportQuery(visitId);
  const visit = query.currentData;
  const entry = visit?.history.find(({ id }) => id === entryId);
  return (
    <Screen
      header={<Header title="Second submission" subtitle={visit?.storeName} />}
    >
      {entry ? (
        <VisitAnswers
          visitDocument={entry.unscoredDocument}
          photos={entry.unscoredPhotos}
          header={
            <Banner
              title="These answers aren’t scored"
              message="They came from another phone after the visit had been submitted."
            />
          }
        />
      ) : (
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      )}
    </Screen>
  );
}
