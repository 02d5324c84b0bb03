import { useSelector } from 'react-redux';
import { useListUsersQuery } from '../../api/users';
import {
  Button,
  FieldGroup,
  Header,
  ListRow,
  RowGroup,
  ServerFormScreen,
} from '../../components';
import { formatDateTime, formatNumber } from '../../domain/formatting';
import { selectIsOffline } from '../../store/deviceSlice';
import { MemberFields } from './components/MemberFields';
import { MemberRow } from './components/MemberRow';
import { useMemberEditor } from './useMemberEditor';

function MemberEditor({ member }) {
  const { role, active, lastSyncAt } = member;
  const isOffline = useSelector(selectIsOffline);
  const editor = useMemberEditor(member);
  const { form, isSelf, plannedVisitCount } = editor;

  return (
    <ServerFormScreen
      header={<Header title="Team member" />}
      form={form}
      submitTitle="Save changes"
      onSubmit={editor.saveMember}
    >
      <RowGroup>
        <MemberRow member={member} />
        {lastSyncAt && (
          <ListRow title="Last sync" trailing={formatDateTime(lastSyncAt)} />
        )}
        {(role === 'rep' || plannedVisitCount > 0) && (
          <ListRow
            title="Planned visits"
            trailing={formatNumber(plannedVisitCount)}
          />
        )}
      </RowGroup>
      <FieldGroup>
        <MemberFields control={form.control} />
      </FieldGroup>
      {!isSelf && (
        <Button
          variant={active ? 'dangerText' : 'secondary'}
          icon={active ? 'account-off-outline' : 'account-check-outline'}
          title={active ? 'Deactivate' : 'Reactivate'}
          isLoading={editor.isChangingActiveState}
          isDisabled={isOffline}
          onPress={editor.toggleActiveState}
        />
      )}
    </ServerFormScreen>
  );
}

/** Opens from Team, whose query stays loaded beneath it until the session ends. */
export function TeamMemberScreen({ route }) {
  const { data: members } = useListUsersQuery();
  const member = members?.find(({ id }) => id === route.params.userId);
  return member ? <MemberEditor member={member} /> : null;
}
