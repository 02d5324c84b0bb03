import { useNavigation } from '@react-navigation/native';
import { ListRow, MenuRow, RowGroup, SectionTitle } from '../../../components';
import { VisitRow } from '../../../components/reports';

/** The newest flagged visits, and the ways to all flagged and all visits. */
export function VisitSection({ report: { flaggedVisits, current }, filter }) {
  const navigation = useNavigation();
  const hasFlaggedVisits = flaggedVisits.length > 0;
  const openList = flaggedOnly =>
    navigation.navigate('VisitList', { filter, flaggedOnly });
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
            onPress={() => openList(true)}
          />
        )}
        <ListRow
          icon="clipboard-text-clock-outline"
          title="All visits"
          onPress={() => openList(false)}
        />
      </RowGroup>
    </>
  );
}
