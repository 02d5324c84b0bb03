import {
  Button,
  Footer,
  Header,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
} from '../../components';
import { formatDateTime } from '../../domain/formatting';
import { FieldSummary } from './components/FieldSummary';

export function FormVersionScreen({ navigation, route }) {
  const { version } = route.params;
  const { formVersion, createdAt, title, fields } = version;
  return (
    <Screen
      header={
        <Header
          title={`Version ${formVersion}`}
          subtitle={formatDateTime(createdAt)}
        />
      }
      footer={
        <Footer>
          <Button
            icon="eye-outline"
            title="Preview as a rep"
            onPress={() =>
              navigation.navigate('FormPreview', { form: version })
            }
          />
        </Footer>
      }
    >
      <ScrollBody>
        <SectionTitle title={title} />
        <RowGroup>
          {fields.map(field => (
            <FieldSummary key={field.id} field={field} fields={fields} />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
