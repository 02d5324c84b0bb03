import { useNavigation } from '@react-navigation/native';
import {
  Icon,
  ListRow,
  RowGroup,
  SectionTitle,
  Text,
} from '../../../components';
import { formatDateTime } from '../../../domain/formatting';

const EVENTS = {
  planned: { title: 'Planned', icon: 'calendar-outline' },
  in_progress: { title: 'Check-in received', icon: 'login' },
  completed: { title: 'Check-out received', icon: 'logout' },
  submitted: { title: 'Submitted', icon: 'send-outline' },
  synced: { title: 'Fully uploaded', icon: 'cloud-check-outline' },
  rejected: { title: 'Rejected', icon: 'undo-variant', color: 'danger' },
  skipped: { title: 'Skipped', icon: 'store-off-outline', color: 'warning' },
};
const UNSCORED_EVENT = {
  title: 'Second submission, not scored',
  icon: 'content-copy',
  color: 'warning',
};

/** The steps of a visit, at the times when the server learned of them. */
export function VisitHistory({ visit }) {
  const navigation = useNavigation();

  function renderEntry(entry) {
    const { id, status, userName, note, createdAt, unscoredDocument } = entry;
    const { title, icon, color } = unscoredDocument
      ? UNSCORED_EVENT
      : EVENTS[status];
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
        subtitle={[formatDateTime(createdAt), userName]
          .filter(Boolean)
          .join(' · ')}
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
