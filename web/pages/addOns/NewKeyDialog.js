import { useState } from 'react';
import { useCreateApiKeyMutation } from '../../../src/api/integrations';
import { MAXIMUM_KEY_NAME_LENGTH } from '../../../src/api/limits';
import { ChoiceGroup, TextField } from '../../components';
import { CreationDialog } from './CreationDialog';
import { KEY_SCOPE_OPTIONS } from './labels';
import { SecretDialog } from './SecretDialog';

export function NewKeyDialog({ onClose }) {
  const [name, setName] = useState('');
  const [scope, setScope] = useState('reports');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [createKey, { data, error, isLoading }] = useCreateApiKeyMutation();
  const hasName = name.trim() !== '';

  function submitKey() {
    setIsSubmitted(true);
    if (hasName) {
      createKey({ name, scope });
    }
  }

  if (data) {
    return (
      <SecretDialog
        title="Your new API key"
        secret={data.token}
        usage="The add-on sends it as a bearer token, in the Authorization header."
        onClose={onClose}
      />
    );
  }
  return (
    <CreationDialog
      title="Create an API key"
      submitTitle="Create key"
      hasText={hasName}
      isSaving={isLoading}
      error={error}
      onSubmit={submitKey}
      onClose={onClose}
    >
      <TextField
        data-autofocus
        label="Name"
        hint="The system that will use it, such as “Weekly sales feed”."
        error={isSubmitted && !hasName && 'Enter a name.'}
        maxLength={MAXIMUM_KEY_NAME_LENGTH}
        value={name}
        onChange={setName}
      />
      <ChoiceGroup
        label="Access"
        options={KEY_SCOPE_OPTIONS}
        value={scope}
        onChange={setScope}
      />
    </CreationDialog>
  );
}
