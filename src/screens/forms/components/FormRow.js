import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Chip, ChipRow, ListRow } from '../../../components';
import { formatCount } from '../../../domain/formatting';
import { TASK_ICONS } from '../../../domain/labels';
import { selectAudienceText, selectVersionText } from '../formSelectors';

export function FormRow({ form }) {
  const navigation = useNavigation();
  const versionText = useSelector(state => selectVersionText(state, form));
  const audienceText = useSelector(state => selectAudienceText(state, form));
  return (
    <ListRow
      icon={TASK_ICONS.form}
      title={form.title}
      subtitle={`${formatCount(form.fields.length, 'field')} · ${versionText}`}
      onPress={() => navigation.navigate('FormBuilder', { id: form.id })}
    >
      <ChipRow>
        {form.published ? (
          <>
            <Chip tone="success" icon="check" label="Published" />
            <Chip icon="storefront-outline" label={audienceText} />
          </>
        ) : (
          <Chip icon="pencil-outline" label="Draft" />
        )}
      </ChipRow>
    </ListRow>
  );
}
