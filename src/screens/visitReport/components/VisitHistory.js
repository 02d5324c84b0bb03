import { useNavigation } from '@react-navigation/native';
import {
  Icon,
  ListRow,
  RowGroup,
  SectionTitle,
  Text,
} from '../../../components';
import { describeHistoryEntry } from '../../../domain/visitReport';

/** The steps of a visit, at the times when the server learned of them. */
export function VisitHistory({ visit }) {
  const navigation = useNavigation();

  function renderEntry(entry) {
    const { id, note, unscoredDocument } = entry;
    const { title, subtitle, icon, color } = describeHistoryEntry(entry);
    const openAnswers = () =>
      navigation.navigate('UnscoredAnswers', {
        visitId: visit.id,
        entryId: id,
      });
    return (
      <ListRow
        key={id}
        leading={<Icon name={icon} size={22} color={color} />}
        title={title}
        subtitle={subtitle}
        onPress={unscoredDocument ? openAnswers : undefined}
      >
        {note ? <Text selectable>{note}</Text> : null}
      </ListRow>
    );
  }

  return (
    <>
      <SectionTitle title="History" />
      <RowGroup>{visit.history.map(renderEntry)}</RowGroup>
    </>
  );
}
