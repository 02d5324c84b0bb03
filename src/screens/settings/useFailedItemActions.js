import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { showSaveFailure, useConfirm } from '../../components';
import {
  isCreation,
  isPhotoItem,
  isVisitItem,
  SUBMISSION_TABLE,
} from '../../domain/queue';
import { cancelPhotoUpload } from '../../store/captureThunks';
import { discardFailedItems, retryFailedItem } from '../../store/recordThunks';
import { selectUser } from '../../store/sessionSlice';
import { syncNow } from '../../store/sessionThunks';

/** The screen that reopens a refused edit of each table, given `{ id, refusedData }`. */
const EDITOR_NAMES = {
  stores: 'StoreEditor',
  products: 'ProductEditor',
  storeGroups: 'StoreGroupEditor',
  assortmentItems: 'AssortmentItemEditor',
  planogramItems: 'PlanogramItemEditor',
  popMaterials: 'PopMaterialEditor',
  forms: 'FormBuilder',
  visits: 'PlanVisits',
};

/** Returns the Button props of the ways to resolve a failed queue item called `name`. */
export function useFailedItemActions(item, name) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { role } = useSelector(selectUser);

  async function runAction(thunk) {
    try {
      await dispatch(thunk);
    } catch (error) {
      showSaveFailure(error);
    }
  }

  const createDestructiveAction = (title, message, thunk) => ({
    title,
    variant: 'dangerText',
    async onPress() {
      const request = { title: `${title}?`, message, confirmLabel: title };
      if (await confirm({ ...request, isDestructive: true })) {
        await runAction(thunk);
      }
    },
  });
  const retryAction = {
    title: 'Retry',
    onPress: () => runAction(retryFailedItem(item)),
  };

  if (isPhotoItem(item)) {
    return [
      createDestructiveAction(
        'Give up photo',
        `${name} won’t be uploaded. A submitted visit syncs without it and is marked “Photo missing”.`,
        cancelPhotoUpload(item),
      ),
      { title: 'Retry', onPress: () => dispatch(syncNow()) },
    ];
  }
  if (item.table === SUBMISSION_TABLE && role === 'rep') {
    const onPress = () =>
      navigation.navigate('StoreVisit', { visitId: item.recordId });
    return [{ title: 'Open visit', onPress }];
  }
  if (isVisitItem(item)) {
    return [retryAction];
  }

  // PlanVisits only creates visits, so it cannot correct a refused move.
  const isEditable = item.table === 'visits' ? isCreation(item) : item.data;
  const editorName =
    isEditable && role === 'supervisor' && EDITOR_NAMES[item.table];
  const editAction = {
    title: 'Edit',
    onPress: () =>
      navigation.navigate(editorName, {
        id: item.recordId,
        refusedData: item.data,
      }),
  };
  return [
    createDestructiveAction(
      'Discard change',
      `Your change to ${name} will be removed from this phone.`,
      discardFailedItems([item]),
    ),
    editorName ? editAction : retryAction,
  ];
}
