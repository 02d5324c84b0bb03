import { useSelector } from 'react-redux';
import { useImportQuery } from '../../api/imports';
import { Header, QueryFallback, Screen, ScrollBody } from '../../components';
import { selectIsOffline } from '../../store/deviceSlice';
import { FailedImport } from './components/FailedImport';
import { ProgressState } from './components/ProgressState';
import { StepBar } from './components/StepBar';
import { SucceededImport } from './components/SucceededImport';

function RunningImport({ query }) {
  const isOffline = useSelector(selectIsOffline);
  const isDisconnected = isOffline || query.error !== undefined;
  return (
    <ProgressState
      progressPct={query.currentData.progressPct}
      title={isDisconnected ? 'Waiting for a connection…' : 'Importing…'}
      message={
        isDisconnected
          ? 'The import carries on without this phone. Its result shows here when you’re back online.'
          : 'You can leave this screen. The result will be in Setup, under Imports.'
      }
    />
  );
}

/** The progress and the outcome of an import. `options` are given when this phone just started it. */
export function ImportResultScreen({ route }) {
  const { importId, options } = route.params;
  const query = useImportQuery(importId);
  const record = query.currentData;
  const header = (
    <>
      <Header
        title={record ? `Import ${record.kind}` : 'Import'}
        subtitle={record?.fileName}
      />
      {options && <StepBar step="run" />}
    </>
  );

  function renderBody() {
    if (!record) {
      return <QueryFallback query={query} />;
    }
    return record.status === 'running' ? (
      <RunningImport query={query} />
    ) : (
      <FailedImport
        record={record}
        options={options}
        isRefreshing={query.isFetching}
      />
    );
  }

  return record?.status === 'succeeded' ? (
    <SucceededImport header={header} record={record} />
  ) : (
    <Screen header={header}>
      <ScrollBody>{renderBody()}</ScrollBody>
    </Screen>
  );
}
