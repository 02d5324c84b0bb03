import { useDispatch, useSelector } from 'react-redux';
import { Button, showSaveFailure, useConfirm } from '../../../components';
import { countWhere } from '../../../domain/collections';
import { formatCount } from '../../../domain/formatting';
import { isVisitEditable } from '../../../domain/visitStatus';
import { selectUser } from '../../../store/sessionSlice';
import { signOut } from '../../../store/sessionThunks';
import { selectPendingUploadCount } from '../../../store/syncSlice';
import { selectOwnVisits } from '../../../store/visitSelectors';

export function SignOutButton() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { email } = useSelector(selectUser);
  const pendingCount = useSelector(selectPendingUploadCount);
  const unfinishedCount = useSelector(state =>
    countWhere(selectOwnVisits(state), isVisitEditable),
  );

  async function confirmSignOut() {
    const unsentWork = [
      pendingCount > 0 && formatCount(pendingCount, 'pending upload'),
      unfinishedCount > 0 && formatCount(unfinishedCount, 'unfinished visit'),
    ]
      .filter(Boolean)
      .join(' and ');
    const isConfirmed = await confirm({
      title: unsentWork ? `Sign out with ${unsentWork}?` : 'Sign out?',
      message: unsentWork
        ? `Your work stays on this phone, but it won’t be uploaded until you sign in here again as ${email}.`
        : 'You’ll need a connection and a new email link to sign in again.',
      confirmLabel: unsentWork ? 'Sign out anyway' : 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(signOut()).catch(showSaveFailure);
    }
  }

  return (
    <Button
      variant="dangerText"
      icon="logout"
      title="Sign out"
      onPress={confirmSignOut}
    />
  );
}
