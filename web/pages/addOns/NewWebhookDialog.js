import { useState } from 'react';
import { useCreateWebhookMutation } from '../../../src/api/integrations';
import { MAXIMUM_WEBHOOK_URL_LENGTH } from '../../../src/api/limits';
import { ChoiceGroup, TextField } from '../../components';
import { CreationDialog } from './CreationDialog';
import { EVENT_OPTIONS } from './labels';
import { SecretDialog } from './SecretDialog';

export function NewWebhookDialog({ onClose }) {
  const [url, setUrl] = useState('');
  const [events, setEvents] = useState(['visit.synced']);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [createWebhook, { data, error, isLoading, reset }] =
    useCreateWebhookMutation();
  const hasUrl = url.trim() !== '';
  const isUrlRefused = error?.code === 'webhook_url_invalid';

  function changeUrl(text) {
    setUrl(text);
    if (isUrlRefused) {
      reset();
    }
  }

  function submitWebhook() {
    setIsSubmitted(true);
    if (hasUrl && events.length > 0) {
      createWebhook({ url, events });
    }
  }

  if (data) {
    return (
      <SecretDialog
        title="Your signing secret"
        secret={data.secret}
        usage="The receiver verifies each request with it, in the Standard Webhooks format."
        onClose={onClose}
      />
    );
  }
  return (
    <CreationDialog
      title="Add a webhook"
      submitTitle="Add webhook"
      hasText={hasUrl}
      isSaving={isLoading}
      error={!isUrlRefused && error}
      onSubmit={submitWebhook}
      onClose={onClose}
    >
      <TextField
        data-autofocus
        type="url"
        label="Address"
        hint="A public address that starts with https://."
        error={
          isUrlRefused
            ? error.message
            : isSubmitted && !hasUrl && 'Enter an address.'
        }
        maxLength={MAXIMUM_WEBHOOK_URL_LENGTH}
        value={url}
        onChange={changeUrl}
      />
      <ChoiceGroup
        isMultiple
        label="Events"
        options={EVENT_OPTIONS}
        error={isSubmitted && events.length === 0 && 'Choose an event.'}
        value={events}
        onChange={setEvents}
      />
    </CreationDialog>
  );
}
