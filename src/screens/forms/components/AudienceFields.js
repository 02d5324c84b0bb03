import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { FieldGroup, SegmentedField, SelectField } from '../../../components';
import { countWhere } from '../../../domain/collections';
import { isFormPublishedTo } from '../../../domain/configSnapshot';
import { formatCount, formatNumber } from '../../../domain/formatting';
import { selectGroups, selectStores } from '../../../store/catalogSelectors';

const AUDIENCE_OPTIONS = [
  { value: 'draft', label: 'No one' },
  { value: 'all', label: 'All stores' },
  { value: 'selected', label: 'Selected' },
];

function describeAudience(audience, targets, stores) {
  if (audience === 'draft') {
    return 'Reps don’t see a draft.';
  }
  if (audience === 'all') {
    return 'Reps get it at check-in in every store, new ones included.';
  }
  if (targets.groupIds.length + targets.storeIds.length === 0) {
    return 'Choose groups, stores or both.';
  }
  const form = { published: true, ...targets };
  const storeCount = countWhere(stores, store =>
    isFormPublishedTo(form, store),
  );
  return `Reps get it at check-in in ${formatNumber(storeCount)} of ${formatCount(stores.length, 'store')}.`;
}

/** Where the form of an `editor` from `useFormEditor` is published. */
export function AudienceFields({ editor }) {
  const { audience, targets, changeAudience, changeTargets } = editor;
  const groups = useSelector(selectGroups);
  const stores = useSelector(selectStores);
  const storeOptions = useMemo(
    () =>
      stores.map(({ id, name, code }) => ({
        value: id,
        label: name,
        description: code,
      })),
    [stores],
  );

  return (
    <FieldGroup>
      <SegmentedField
        label="Publish to"
        options={AUDIENCE_OPTIONS}
        value={audience}
        onChange={changeAudience}
        hint={describeAudience(audience, targets, stores)}
        error={editor.form.formState.errors.published?.message}
      />
      {audience === 'selected' && (
        <>
          <SelectField
            isMultiple
            isClearable
            label="Groups"
            placeholder="None"
            emptyTitle="No store groups yet"
            options={groups.map(({ id, name }) => ({ value: id, label: name }))}
            value={targets.groupIds}
            onChange={groupIds => changeTargets({ groupIds })}
          />
          <SelectField
            isMultiple
            isClearable
            label="Stores"
            placeholder="None"
            emptyTitle="No stores yet"
            options={storeOptions}
            value={targets.storeIds}
            onChange={storeIds => changeTargets({ storeIds })}
          />
        </>
      )}
    </FieldGroup>
  );
}
