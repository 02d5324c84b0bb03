import { EmptyState } from '../../../components';
import { MISSION_STATUS_LABELS } from '../../../domain/labels';

const MESSAGES = {
  suggested:
    'Import a sales or stock file to find the shelves that need a rep.',
  accepted: 'Accept suggested missions, then assign them to visits from here.',
  assigned:
    'Missions that you assign to a visit wait here until a rep does them.',
  done: 'Completed missions appear here with the rep’s note and photos.',
  dismissed:
    'A deleted mission is suggested again only by newer sales figures.',
};

export function NoMissions({ status, isFiltered, onClearFilters, onImport }) {
  const title = `No ${MISSION_STATUS_LABELS[status].label.toLowerCase()} missions`;
  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        title={`${title} match`}
        message="Try another tab, or widen your search."
        action={{
          title: 'Clear filters',
          variant: 'secondary',
          onPress: onClearFilters,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="target"
      title={title}
      message={MESSAGES[status]}
      action={
        status === 'suggested' && {
          title: 'Import a sales file',
          icon: 'file-import-outline',
          onPress: onImport,
        }
      }
    />
  );
}
