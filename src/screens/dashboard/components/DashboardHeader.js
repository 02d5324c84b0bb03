import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { HeaderPill, IconButton, PageHeader } from '../../../components';
import { useCsvExport } from '../../../components/reports';
import { spacing } from '../../../theme';
import { useResolvedFilter } from '../filter';
import { FilterPills } from './FilterPills';

/** The title, actions and filters. `isEmpty` is for an organization with nothing to filter yet. */
export function DashboardHeader({
  filter,
  onFilterChange,
  isEmpty,
  canExport,
}) {
  const navigation = useNavigation();
  const { params, subjectName } = useResolvedFilter(filter);
  const { exportCsv, isExporting } = useCsvExport(params, subjectName);

  if (isEmpty) {
    return <PageHeader title="Dashboard" />;
  }
  return (
    <PageHeader
      title="Dashboard"
      // The pill of an active filter can be scrolled out of view.
      subtitle={subjectName}
      right={
        <View style={styles.actions}>
          {canExport && (
            <HeaderPill
              icon={isExporting ? 'progress-download' : 'tray-arrow-up'}
              title={isExporting ? 'Saving' : 'Export'}
              label={isExporting ? 'Saving the export' : 'Export CSV'}
              onPress={exportCsv}
            />
          )}
          <IconButton
            icon="magnify"
            label="Find a store"
            color="onHeader"
            onPress={() => navigation.navigate('StoreList', { filter })}
          />
        </View>
      }
      filters={<FilterPills filter={filter} onChange={onFilterChange} />}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -spacing.sm },
});
