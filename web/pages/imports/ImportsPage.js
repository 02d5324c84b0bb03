import { useBeforeUnload, useBlocker, useNavigate } from 'react-router';
import { useImportFlow } from '../../../src/api/useImportFlow';
import {
  getImportStep,
  hasWorkToLose,
  LEAVE_IMPORT_CONFIRMATION,
} from '../../../src/domain/importFlow';
import { IMPORT_KINDS } from '../../../src/domain/importKinds';
import { ConfirmDialog, PageHeader, useUrlParams } from '../../components';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { StepBar } from './StepBar';
import { UploadStep } from './UploadStep';

const STEP_COMPONENTS = {
  file: FileStep,
  upload: UploadStep,
  columns: ColumnsStep,
  preview: PreviewStep,
};

/** Takes a file to the start of its import, and then opens that import's page. */
export function ImportsPage() {
  const [params] = useUrlParams();
  const navigate = useNavigate();
  const kind = Object.hasOwn(IMPORT_KINDS, params.kind) ? params.kind : 'sales';
  const { flow, ...actions } = useImportFlow(kind, ({ importId, options }) =>
    navigate(`/imports/${importId}`, { state: { options } }),
  );
  const step = getImportStep(flow);
  const Step = STEP_COMPONENTS[step];
  const blocker = useBlocker(
    ({ nextLocation }) => hasWorkToLose(flow) && !nextLocation.state?.options,
  );
  useBeforeUnload(event => hasWorkToLose(flow) && event.preventDefault());

  function leaveFlow() {
    actions.resetFlow();
    blocker.proceed();
  }

  return (
    <>
      {flow.file ? (
        <PageHeader title={`Import ${kind}`} subtitle={flow.file.name}>
          <StepBar step={step} />
        </PageHeader>
      ) : (
        <PageHeader
          title="Imports"
          subtitle="You see a preview before anything changes"
        />
      )}
      <Step {...actions} kind={kind} flow={flow} />
      {blocker.state === 'blocked' && (
        <ConfirmDialog
          {...LEAVE_IMPORT_CONFIRMATION}
          onConfirm={leaveFlow}
          onCancel={blocker.reset}
        />
      )}
    </>
  );
}
