import { zInvitation } from '../../api/generated/schemas';
import { useInviteUserMutation } from '../../api/users';
import {
  ControlledField,
  FieldGroup,
  Header,
  ServerFormScreen,
  showToast,
  TextField,
  useSchemaForm,
} from '../../components';
import { EMAIL_MESSAGE, zEmail } from '../../domain/email';
import { MemberFields } from './components/MemberFields';

const invitationSchema = zInvitation.extend({ email: zEmail });

export function InviteScreen() {
  const [inviteUser] = useInviteUserMutation();
  const form = useSchemaForm({
    schema: invitationSchema,
    defaultValues: { email: '', displayName: '', role: 'rep' },
  });

  async function sendInvitation(invitation) {
    const { data: member, error } = await inviteUser(invitation);
    if (member) {
      showToast({ title: 'Invitation sent', message: member.email });
    } else if (error.code === 'invalid_input') {
      // Only the address can pass the schema here and fail on the server, as a reserved domain does.
      form.setError('email', { message: EMAIL_MESSAGE });
    } else {
      const name = error.code === 'email_taken' ? 'email' : 'root';
      form.setError(name, { message: error.message });
    }
    return !error;
  }

  return (
    <ServerFormScreen
      header={<Header title="Invite someone" />}
      form={form}
      submitTitle="Send invitation"
      onSubmit={sendInvitation}
    >
      <FieldGroup>
        <ControlledField
          as={TextField}
          control={form.control}
          name="email"
          label="Work email"
          hint="They sign in with this address. There is no password."
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          isRequired
        />
        <MemberFields control={form.control} />
      </FieldGroup>
    </ServerFormScreen>
  );
}
