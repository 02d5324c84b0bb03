import { useSelector } from 'react-redux';
import { RecordListScreen } from '../../components';
import { TASK_ICONS } from '../../domain/labels';
import { selectSortedRecords } from '../../store/recordSelectors';
import { FormRow } from './components/FormRow';

const getFormTexts = form => [form.title];

export function FormsScreen({ navigation }) {
  const forms = useSelector(state =>
    selectSortedRecords(state, 'forms', 'title'),
  );
  return (
    <RecordListScreen
      title="Forms"
      noun="form"
      records={forms}
      searchLabel="Search forms"
      getTexts={getFormTexts}
      renderRow={form => <FormRow form={form} />}
      addButton={{
        label: 'Add form',
        onPress: () => navigation.navigate('FormBuilder'),
      }}
      emptyState={{
        icon: TASK_ICONS.form,
        title: 'No forms yet',
        message:
          'Ask reps anything that the standard tasks don’t cover, such as a cooler’s temperature or a competitor’s promotion.',
      }}
    />
  );
}
