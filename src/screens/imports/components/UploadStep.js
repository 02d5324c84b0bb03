import {
  Button,
  EmptyState,
  Footer,
  Screen,
  ScrollBody,
} from '../../../components';
import { ProgressState } from './ProgressState';

function UploadFailure({ flow, uploadFile, chooseFile }) {
  const chooseAction = { title: 'Choose another file', onPress: chooseFile };
  return flow.error.kind === 'refused' ? (
    <EmptyState
      tone="danger"
      icon="file-alert-outline"
      title="This file can’t be imported"
      message={flow.error.message}
      action={chooseAction}
    />
  ) : (
    <EmptyState
      tone="warning"
      icon="cloud-alert-outline"
      title="The upload didn’t finish"
      message={flow.error.message}
      action={{
        title: 'Retry',
        icon: 'refresh',
        onPress: () => uploadFile(flow.file),
      }}
      secondaryAction={chooseAction}
    />
  );
}

/** The upload's progress, or why it failed. */
export function UploadStep({ header, resetFlow, ...props }) {
  const { error, uploadPct } = props.flow;
  const isUploaded = uploadPct === 100;
  return (
    <Screen
      header={header}
      footer={
        error ? null : (
          <Footer>
            <Button variant="secondary" title="Cancel" onPress={resetFlow} />
          </Footer>
        )
      }
    >
      <ScrollBody>
        {error ? (
          <UploadFailure {...props} />
        ) : (
          <ProgressState
            progressPct={isUploaded ? null : uploadPct}
            title={isUploaded ? 'Checking the rows…' : 'Uploading the file…'}
            message={
              isUploaded
                ? 'A large file can take a minute.'
                : 'Keep Aislemark open until it’s done.'
            }
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
