import { Fragment } from 'react';
import { View } from 'react-native';
import { Icon, ListRow, RowGroup, SectionTitle } from '../../../components';

function getStatusIcon(row, isHighlighted) {
  if (isHighlighted) {
    return { name: 'alert-circle', color: 'danger', label: 'Missing' };
  }
  if (row.isDone) {
    return { name: 'check-circle', color: 'success', label: 'Done' };
  }
  return row.isStarted
    ? { name: 'circle-half-full', color: 'primary', label: 'Started' }
    : null;
}

function TaskRow({ row, isHighlighted, onOpen }) {
  const statusIcon = getStatusIcon(row, isHighlighted);
  const subtitle = isHighlighted ? row.problem : row.description;
  return (
    <ListRow
      icon={row.icon}
      title={row.title}
      subtitle={subtitle}
      label={[row.title, subtitle, statusIcon?.label]
        .filter(Boolean)
        .join(', ')}
      isHighlighted={isHighlighted}
      trailing={statusIcon ? <Icon {...statusIcon} /> : undefined}
      onPress={onOpen && (() => onOpen(row))}
    />
  );
}

/**
 * The `listTaskRows` of a visit under their headings; without `onOpen` they are a preview.
 * `getRowRef(row)` returns the ref, if any, for the view of that row.
 */
export function TaskSections({ rows, highlightedId, getRowRef, onOpen }) {
  const sections = [...new Set(rows.map(row => row.section))];
  return sections.map(section => (
    <Fragment key={section}>
      <SectionTitle title={section} />
      <RowGroup>
        {rows
          .filter(row => row.section === section)
          .map(row => (
            <View key={row.id} ref={getRowRef?.(row)} collapsable={false}>
              <TaskRow
                row={row}
                isHighlighted={row.id === highlightedId}
                onOpen={onOpen}
              />
            </View>
          ))}
      </RowGroup>
    </Fragment>
  ));
}
