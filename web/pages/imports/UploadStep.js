import { Button } from '../../components';
import { FailureCard } from './FailureCard';
import { ProgressCard } from './ProgressCard';

/** The upload's progress, or why it failed. */
export function UploadStep({
  flow: { error, file, uploadPct },
  uploadFile,
  resetFlow,
}) {
  if (error) {
    const isRefused = error.kind === 'refused';
    return (
      <FailureCard
        title={
          isRefused ? 'This file can’t be imported' : 'The upload didn’t finish'
        }
        message={error.message}
      >
        <Button onClick={resetFlow}>Choose another file</Button>
        {!isRefused && (
          <Button
            variant="primary"
            icon="refresh"
            onClick={() => uploadFile(file)}
          >
            Retry
          </Button>
        )}
      </FailureCard>
    );
  }
  const isUploaded = uploadPct === 100;
  return (
    <ProgressCard
      percent={uploadPct}
      title={isUploaded ? 'Checking the rows…' : 'Uploading the file…'}
      message={
        isUploaded
          ? 'A large file can take a minute.'
          : 'Keep this page open until it’s done.'
      }
      action={<Button onClick={resetFlow}>Cancel</Button>}
    />
  );
}
