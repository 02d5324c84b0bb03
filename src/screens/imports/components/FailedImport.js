import { useNavigation } from '@react-navigation/native';
import { useRunImportMutation } from '../../../api/imports';
import { EmptyState, showToast } from '../../../components';
import { describeImportFailure } from '../../../domain/importResults';

/** An import that failed or never started. It can be retried when its `options` are known. */
export function FailedImport({ record, options, isRefreshing }) {
  const navigation = useNavigation();
  const [runImport, { isLoading, isSuccess }] = useRunImportMutation();

  async function retryImport() {
    const { error } = await runImport({ importId: record.id, options });
    if (error) {
      showToast({
        tone: 'danger',
        title: 'The import didn’t start',
        message: error.message,
      });
    }
  }

  const chooseAction = {
    title: 'Choose the file again',
    onPress: () => navigation.popTo('Import', { kind: record.kind }),
  };
  const retryAction = options && {
    title: 'Retry',
    icon: 'refresh',
    isLoading: isLoading || (isSuccess && isRefreshing),
    onPress: retryImport,
  };
  return (
    <EmptyState
      tone="danger"
      icon="file-alert-outline"
      title="Nothing was imported"
      message={describeImportFailure(record)}
      action={retryAction ?? chooseAction}
      secondaryAction={retryAction && chooseAction}
    />
  );
}
