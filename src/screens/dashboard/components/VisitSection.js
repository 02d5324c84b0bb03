import { useNavigation } from '@react-navigation/native';
import { ListRow, MenuRow, RowGroup, SectionTitle } from '../../../components';
import { VisitRow } from '../../../components/reports';

/** The newest flagged visits, and the ways to all flagged, unplanned and all visits. */
export function VisitSection({ report: { flaggedVisits, current }, filter }) {
  const navigation = useNavigation();
  const hasFlaggedVisits = flaggedVisits.length > 0;
  const openList = view => navigation.navigate('VisitList', { filter, view });
  return (
    <>
      <SectionTitle title={hasFlaggedVisits ? 'Flagged visits' : 'Visits'} />
      <RowGroup>
        {flaggedVisits.map(visit => (
          <VisitRow key={visit.id} visit={visit} isStoreShown />
        ))}
        {hasFlaggedVisits && (
          <MenuRow
            icon="flag-outline"
            title="All flagged visits"
            count={current.flaggedCount}
            onPress={() => openList('flagged')}
          />
        )}
        {current.unplannedCount > 0 && (
          <ListRow
            icon="map-marker-plus-outline"
            title="Unplanned visits"
            onPress={() => openList('unplanned')}
          />
        )}
        <ListRow
          icon="clipboard-text-clock-outline"
          title="All visits"
          onPress={() => openList('all')}
        />
      </RowGroup>
    </>
  );
}
