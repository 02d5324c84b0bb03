import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Button,
  CardRow,
  EmptyState,
  FloatingAddButton,
  Footer,
  Header,
  ListBody,
  ListNote,
  Screen,
  SyncBanner,
  useExclusiveAction,
  useSaveEdits,
} from '../../components';
import { moveChecklistItem } from '../../domain/catalog';
import { selectChecklist } from '../../store/catalogSelectors';
import { withGroup } from '../storeGroups/components/withGroup';
import { CHECKLIST_KINDS } from './checklistKinds';
import { ChecklistRow } from './components/ChecklistRow';

/** Lists a group's items of the param `table`, a key of CHECKLIST_KINDS. */
function Checklist({ navigation, route, group }) {
  const { table } = route.params;
  const { title, noun, icon, editorName, field, note, emptyMessage } =
    CHECKLIST_KINDS[table];
  const items = useSelector(state => selectChecklist(state, group.id, table));
  const saveEdits = useSaveEdits();
  const [isReordering, setIsReordering] = useState(false);
  const hasItems = items.length > 0;

  const addItem = () => navigation.navigate(editorName, { groupId: group.id });
  const moveItem = useExclusiveAction((index, offset) =>
    saveEdits(
      moveChecklistItem(items, index, offset).map(({ id, ...changes }) => ({
        table,
        id,
        changes,
      })),
    ),
  );

  function renderItem({ item, index }) {
    const edges = { isFirst: index === 0, isLast: index === items.length - 1 };
    return (
      <CardRow {...edges}>
        <ChecklistRow
          {...edges}
          name={item[field.name]}
          icon={icon}
          imageKey={item.refImageKey}
          isReordering={isReordering}
          onMove={offset => moveItem(index, offset)}
          onPress={() => navigation.navigate(editorName, { id: item.id })}
        />
      </CardRow>
    );
  }

  const reorderAction = {
    icon: 'swap-vertical',
    label: 'Reorder',
    onPress: () => setIsReordering(true),
  };
  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={group.name}
          actions={items.length > 1 && !isReordering ? [reorderAction] : []}
        />
      }
      footer={
        isReordering && (
          <Footer hint="The order is saved as you change it.">
            <Button title="Done" onPress={() => setIsReordering(false)} />
          </Footer>
        )
      }
    >
      <SyncBanner />
      <ListBody
        hasAddButton
        data={items}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        ListHeaderComponent={hasItems ? <ListNote>{note}</ListNote> : null}
        ListEmptyComponent={
          <EmptyState
            icon={icon}
            title={`No ${noun}s yet`}
            message={emptyMessage}
            action={{ icon: 'plus', title: `Add ${noun}`, onPress: addItem }}
          />
        }
      />
      {hasItems && !isReordering && (
        <FloatingAddButton label={`Add ${noun}`} onPress={addItem} />
      )}
    </Screen>
  );
}

export const ChecklistScreen = withGroup(Checklist);
