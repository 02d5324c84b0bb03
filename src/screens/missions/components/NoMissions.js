import { EmptyState } from '../../../components';
import { describeEmptyList } from '../../../domain/missions';

export function NoMissions({ status, isFiltered, onClearFilters, onImport }) {
  const clearAction = {
    title: 'Clear filters',
    variant: 'secondary',
    onPress: onClearFilters,
  };
  const importAction = status === 'suggested' && {
    title: 'Import a sales file',
    icon: 'file-upload-outline',
    onPress: onImport,
  };
  return (
    <EmptyState
      {...describeEmptyList(status, isFiltered)}
      action={isFiltered ? clearAction : importAction}
    />
  );
}
