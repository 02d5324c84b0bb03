import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImportHistoryQuery } from '../../api/imports';
import {
  BottomSheet,
  Button,
  EmptyState,
  Footer,
  Header,
  ListRow,
  Screen,
} from '../../components';
import {
  PagedList,
  StaleNotice,
  usePagedItems,
  useQueryRefresh,
} from '../../components/reports';
import { IMPORT_KINDS } from '../../domain/importKinds';
import { spacing } from '../../theme';
import { HistoryRow } from './components/HistoryRow';

export function ImportHistoryScreen({ navigation }) {
  const query = useImportHistoryQuery();
  const records = usePagedItems(query);
  const refreshProps = useQueryRefresh(query);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openImport(kind) {
    setIsSheetOpen(false);
    navigation.navigate('Import', { kind });
  }

  return (
    <Screen
      header={<Header title="Imports" />}
      footer={
        <Footer>
          <Button
            icon="file-upload-outline"
            title="Import a file"
            onPress={() => setIsSheetOpen(true)}
          />
        </Footer>
      }
    >
      <StaleNotice query={query} />
      <PagedList
        query={query}
        items={records}
        renderRow={record => <HistoryRow record={record} />}
        emptyState={
          <EmptyState
            icon="file-table-outline"
            title="No imports yet"
            message="Bring in stores, products, assortments, visits or sales from a CSV or Excel file."
          />
        }
        {...refreshProps}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title="What’s in the file?"
        onClose={() => setIsSheetOpen(false)}
      >
        <View style={styles.kinds}>
          {Object.entries(IMPORT_KINDS).map(([kind, definition]) => (
            <ListRow
              key={kind}
              icon={definition.icon}
              title={definition.label}
              subtitle={definition.summary}
              onPress={() => openImport(kind)}
            />
          ))}
        </View>
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ kinds: { marginHorizontal: -spacing.lg } });
