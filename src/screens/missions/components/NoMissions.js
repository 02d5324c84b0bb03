import { EmptyState } from '../../../components';
import { describeEmptyList } from '../../../domain/missions';

export function NoMissions({
  status,
  statusCounts,
  isFiltered,
  onClearFilters,
  onShowAccepted,
  onImport,
}) {
  const { nextStep, ...texts } = describeEmptyList(
    status,
    statusCounts,
    isFiltered,
  );
  const actions = {
    clearFilters: {
      title: 'Clear filters',
      variant: 'secondary',
      onPress: onClearFilters,
    },
    showAccepted: { title: 'Show accepted missions', onPress: onShowAccepted },
    importSales: {
      title: 'Import a sales file',
      icon: 'file-upload-outline',
      onPress: onImport,
    },
  };
  return <EmptyState {...texts} action={actions[nextStep]} />;
}
