import { useDispatch, useSelector } from 'react-redux';
import { zInvitation } from '../../api/generated/schemas';
import { useChangeUserMutation } from '../../api/users';
import {
  showToast,
  useConfirm,
  useExclusiveAction,
  useOverwriteGuard,
  useSchemaForm,
} from '../../components';
import { pickChangedFields, pickSchemaFields } from '../../domain/recordForms';
import {
  countPlannedVisits,
  describeDeactivation,
  describeRoleChange,
} from '../../domain/team';
import { selectToday } from '../../store/deviceSlice';
import { selectRecords } from '../../store/recordSelectors';
import { selectUser } from '../../store/sessionSlice';
import { syncNow } from '../../store/sessionThunks';

const memberSchema = zInvitation.omit({ email: true });

/** The form and actions that change a team `member` on the server. */
export function useMemberEditor(member) {
  const { id: userId, displayName, active } = member;
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const confirmChanges = useOverwriteGuard('team member');
  const [changeUser] = useChangeUserMutation();
  const [changeActiveState, { isLoading }] = useChangeUserMutation();
  const isSelf = useSelector(state => selectUser(state).id === userId);
  const plannedVisitCount = useSelector(state =>
    countPlannedVisits(
      selectRecords(state, 'visits'),
      userId,
      selectToday(state),
    ),
  );
  const form = useSchemaForm({
    schema: memberSchema,
    defaultValues: pickSchemaFields(memberSchema, member),
  });

  async function saveMember(values) {
    const { defaultValues } = form.formState;
    const changes = pickChangedFields(values, defaultValues);
    if (!(await confirmChanges(changes, defaultValues, member))) {
      return false;
    }
    const isNewRole = changes.role && changes.role !== member.role;
    if (
      isNewRole &&
      !(await confirm(describeRoleChange(member, isSelf, plannedVisitCount)))
    ) {
      return false;
    }
    const { error } = await changeUser({ userId, ...changes });
    if (error) {
      const name = error.code === 'last_supervisor' ? 'role' : 'root';
      form.setError(name, { message: error.message });
      return false;
    }
    showToast({ title: `${values.displayName} saved` });
    // The pull brings the signed-in user's own new role, which replaces the navigator.
    dispatch(syncNow());
    return true;
  }

  async function toggleActiveState() {
    const request = describeDeactivation(member, plannedVisitCount);
    if (active && !(await confirm({ ...request, isDestructive: true }))) {
      return;
    }
    const { error } = await changeActiveState({ userId, active: !active });
    const result = active ? 'deactivated' : 'reactivated';
    showToast(
      error
        ? { tone: 'danger', title: `Not ${result}`, message: error.message }
        : { title: `${displayName} ${result}` },
    );
  }

  return {
    form,
    isSelf,
    plannedVisitCount,
    isChangingActiveState: isLoading,
    saveMember,
    toggleActiveState: useExclusiveAction(toggleActiveState),
  };
}
