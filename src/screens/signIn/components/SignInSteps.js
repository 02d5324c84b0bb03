import { StyleSheet } from 'react-native';
import {
  BackButtonHandler,
  Button,
  Card,
  Text,
  TextField,
} from '../../../components';
import { spacing } from '../../../theme';

export function EmailStep({ form, onSubmit }) {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="figure">
        Sign in
      </Text>
      <Text color="textSecondary">
        We’ll email you a link and a code. There’s no password to remember.
      </Text>
      <TextField
        label="Work email"
        value={form.email}
        onChange={form.changeEmail}
        error={form.errorMessage}
        hint="New here? Your supervisor adds you to the team."
        placeholder="name@company.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={onSubmit}
      />
    </Card>
  );
}

export function CodeStep({ form, onResend }) {
  return (
    <>
      <BackButtonHandler onPress={form.returnToEmail} />
      <Card style={styles.card}>
        <Text role="heading" variant="figure">
          Check your email
        </Text>
        <Text color="textSecondary">
          Tap the link that we sent to <Text>{form.address}</Text>, or type its
          code here. Both work for 15 minutes.
        </Text>
        <TextField
          label="6-digit code"
          value={form.code}
          onChange={form.changeCode}
          error={form.errorMessage}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
      </Card>
      <Button
        variant="text"
        title="Send a new email"
        isDisabled={form.isBusy}
        onPress={onResend}
      />
      <Button
        variant="text"
        title="Use another address"
        onPress={form.returnToEmail}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
