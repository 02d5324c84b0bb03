import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { QUEUED_DELETION } from '../../store/recordSelectors';
import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { Banner } from '../display/Banner';
import { Card } from '../layout/Card';
import { Footer } from '../layout/Footer';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';

/**
 * The screen of an `editor` from `useRecordEditor`: header, notices, `children`, Delete and Save.
 * `describeDeletion(state, record)` returns the record's `name` or the question's `title`, a `message`
 * on what is affected, and any `precedingEdits` to queue with the deletion.
 * `actions` go to the header, and `saveHint` above the button.
 */
export function RecordEditor({
  editor,
  subtitle,
  actions,
  saveTitle = `Save ${editor.noun}`,
  saveHint,
  describeDeletion,
  children,
}) {
  const store = useStore();
  const { noun, isNew, record, refusalMessage } = editor;
  const { errors, isSubmitting } = editor.form.formState;
  const hasErrors = Object.keys(errors).length > 0;

  return (
    <Screen
      header={
        <Header
          title={`${isNew ? 'New' : 'Edit'} ${noun}`}
          subtitle={subtitle}
          actions={actions}
        />
      }
      footer={
        <Footer
          hint={hasErrors ? 'Correct the marked fields to save.' : saveHint}
          hintColor={hasErrors ? 'danger' : undefined}
        >
          <Button
            title={saveTitle}
            isLoading={isSubmitting}
            onPress={() => editor.saveRecord()}
          />
        </Footer>
      }
    >
      <ScrollBody>
        {refusalMessage ? (
          <Banner
            tone="danger"
            title="This change wasn’t saved"
            message={`${refusalMessage} Here is what you entered.`}
          />
        ) : null}
        {record?.deletedAt && record.deletedAt !== QUEUED_DELETION ? (
          <Banner
            tone="warning"
            title={`This ${noun} was deleted`}
            message="Saving it brings it back."
          />
        ) : null}
        {children}
        {record?.deletedAt === null && (
          <Button
            variant="dangerText"
            icon="trash-can-outline"
            title={`Delete ${noun}`}
            onPress={() =>
              editor.deleteRecord(describeDeletion(store.getState(), record))
            }
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

/** A card of form fields. */
export function FieldGroup({ children }) {
  return <Card style={styles.fields}>{children}</Card>;
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
