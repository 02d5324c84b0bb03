import { useSelector } from 'react-redux';
import { Avatar, Chip, ChipRow, ListRow } from '../../../components';
import { ROLE_LABELS } from '../../../domain/labels';
import { describeLastSync } from '../../../domain/team';
import { useServices } from '../../../services/ServicesContext';
import { selectUser } from '../../../store/sessionSlice';

export function MemberRow({ member, onPress }) {
  const { clock } = useServices();
  const isSelf = useSelector(state => selectUser(state).id === member.id);
  const { displayName, email, role, active, lastSyncAt } = member;
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={email}
      onPress={onPress}
    >
      <ChipRow>
        {!active && (
          <Chip
            tone="danger"
            icon="account-off-outline"
            label={`${ROLE_LABELS[role]}, deactivated`}
          />
        )}
        {isSelf ? (
          <Chip tone="info" label="You" />
        ) : (
          <Chip
            tone={active && !lastSyncAt ? 'warning' : 'neutral'}
            icon={lastSyncAt ? 'sync' : 'email-outline'}
            label={describeLastSync(member, clock.now())}
          />
        )}
      </ChipRow>
    </ListRow>
  );
}
