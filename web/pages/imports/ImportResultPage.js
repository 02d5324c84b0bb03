import { useLocation, useParams } from 'react-router';
import { useImportQuery, useRunImportMutation } from '../../../src/api/imports';
import { IMPORT_KINDS } from '../../../src/domain/importKinds';
import {
  describeImportFailure,
  describeImportOrigin,
  formatImportedCount,
} from '../../../src/domain/importResults';
import { Button, Notice, PageHeader, QueryState } from '../../components';
import { FailureCard } from './FailureCard';
import { ProgressCard } from './ProgressCard';
import { ResultCards } from './ResultCards';

/** An import that failed or never started. It can be retried in the tab that started it. */
function FailedImport({ record }) {
  const options = useLocation().state?.options;
  const [runImport, { isLoading, error }] = useRunImportMutation();
  return (
    <FailureCard
      title="Nothing was imported"
      message={error?.message ?? describeImportFailure(record)}
    >
      <Button to={`/imports?kind=${record.kind}`}>Choose the file again</Button>
      {options && (
        <Button
          variant="primary"
          icon="refresh"
          isBusy={isLoading}
          onClick={() => runImport({ importId: record.id, options })}
        >
          Retry
        </Button>
      )}
    </FailureCard>
  );
}

function SucceededImport({ record }) {
  const { kind, result } = record;
  const missionsButton = kind === 'sales' && (
    <Button variant="primary" to="/missions">
      {IMPORT_KINDS.sales.nextActionTitle}
    </Button>
  );
  return (
    <>
      <Notice tone="success" action={missionsButton}>
        <strong>{formatImportedCount(kind, result)} imported</strong>
        <p>{describeImportOrigin(record)}</p>
      </Notice>
      <ResultCards source={record} />
    </>
  );
}

function RunningImport({ record }) {
  return (
    <ProgressCard
      percent={record.progressPct}
      title="Importing…"
      message="You can leave this page. The result will be in the history."
    />
  );
}

const STATUS_COMPONENTS = {
  uploaded: FailedImport,
  running: RunningImport,
  failed: FailedImport,
  succeeded: SucceededImport,
};

export function ImportResultPage() {
  const query = useImportQuery(useParams().importId);
  const { kind, fileName } = query.currentData ?? {};
  return (
    <>
      <PageHeader
        title={kind ? `Import ${kind}` : 'Import'}
        subtitle={fileName}
        back={{
          to: kind ? `/imports?kind=${kind}` : '/imports',
          label: 'Imports',
        }}
      />
      <QueryState query={query}>
        {record => {
          const Outcome = STATUS_COMPONENTS[record.status];
          return <Outcome record={record} />;
        }}
      </QueryState>
    </>
  );
}
