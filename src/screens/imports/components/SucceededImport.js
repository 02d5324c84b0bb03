import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import {
  Banner,
  Button,
  Footer,
  Screen,
  ScrollBody,
} from '../../../components';
import { IMPORT_KINDS } from '../../../domain/importKinds';
import {
  describeImportOrigin,
  formatImportedCount,
} from '../../../domain/importResults';
import { serverChanged } from '../../../api/liveRefetch';
import { syncNow } from '../../../store/sessionThunks';
import { useOpenImportedRecords } from '../useOpenImportedRecords';
import { ResultCounts } from './ResultCounts';
import { SkippedRows } from './SkippedRows';

export function SucceededImport({ header, record }) {
  const dispatch = useDispatch();
  const { kind, result } = record;
  const openRecords = useOpenImportedRecords(record);

  // The lists must show the import even where a network blocks live updates.
  useEffect(() => {
    dispatch(syncNow());
    dispatch(serverChanged());
  }, [dispatch]);

  return (
    <Screen
      header={header}
      footer={
        <Footer>
          <Button
            title={IMPORT_KINDS[kind].nextActionTitle}
            onPress={openRecords}
          />
        </Footer>
      }
    >
      <ScrollBody>
        <Banner
          tone="success"
          title={`${formatImportedCount(kind, result)} imported`}
          message={describeImportOrigin(record)}
        />
        <ResultCounts result={result} />
        <SkippedRows source={record} />
      </ScrollBody>
    </Screen>
  );
}
