import { useImportFlow } from '../../api/useImportFlow';
import {
  Header,
  showToast,
  useDiscardGuard,
  useExclusiveAction,
} from '../../components';
import {
  getImportStep,
  hasWorkToLose,
  LEAVE_IMPORT_CONFIRMATION,
} from '../../domain/importFlow';
import { useServices } from '../../services/ServicesContext';
import { ColumnsStep } from './components/ColumnsStep';
import { FileStep } from './components/FileStep';
import { PreviewStep } from './components/PreviewStep';
import { StepBar } from './components/StepBar';
import { UploadStep } from './components/UploadStep';

const STEP_COMPONENTS = {
  file: FileStep,
  upload: UploadStep,
  columns: ColumnsStep,
  preview: PreviewStep,
};

/** Takes a file of `kind` from the picker to the start of its import. */
export function ImportScreen({ navigation, route }) {
  const { kind } = route.params;
  const { documentPicker } = useServices();
  const { flow, ...actions } = useImportFlow(kind, openResult);
  const step = getImportStep(flow);
  const Step = STEP_COMPONENTS[step];
  const allowLeave = useDiscardGuard(
    hasWorkToLose(flow),
    LEAVE_IMPORT_CONFIRMATION,
  );

  function openResult(run) {
    allowLeave();
    navigation.replace('ImportResult', run);
  }

  const chooseFile = useExclusiveAction(async () => {
    try {
      const file = await documentPicker.pickTableFile();
      if (file) {
        actions.uploadFile(file);
      }
    } catch (error) {
      console.warn('Picking the import file failed.', error);
      showToast({
        tone: 'danger',
        title: 'That file couldn’t be opened',
        message: 'Save it to this phone, then choose it again.',
      });
    }
  });

  const header = (
    <>
      <Header
        title={`Import ${kind}`}
        subtitle={flow.file?.name}
        onBack={flow.isEditingColumns ? actions.closeColumns : undefined}
      />
      <StepBar step={step} />
    </>
  );
  return (
    <Step
      {...actions}
      kind={kind}
      flow={flow}
      header={header}
      chooseFile={chooseFile}
    />
  );
}
