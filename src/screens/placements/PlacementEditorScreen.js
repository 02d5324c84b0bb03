import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  Card,
  NumberField,
  OptionField,
  SelectField,
  useConfirm,
} from '../../components';
import {
  PhotoField,
  TaskProvider,
  TaskScreen,
  useDocumentSelector,
  useEditVisit,
  useTaskCompletion,
} from '../../components/tasks';
import { PLACEMENT_TYPE_LABELS } from '../../domain/labels';
import {
  describeMissingParts,
  listMissingParts,
} from '../../domain/placements';
import {
  BLANK_PLACEMENT,
  findEntry,
  removePlacement,
  updatePlacement,
} from '../../domain/visitDocument';

const TYPE_OPTIONS = Object.entries(PLACEMENT_TYPE_LABELS).map(
  ([value, label]) => ({ value, label }),
);

const toProductOption = ({ id, name, brand, sku }) => ({
  value: id,
  label: name,
  description: [brand, sku].filter(Boolean).join(' · '),
});

function PlacementEditor({ placementId }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const applyEdit = useEditVisit();
  const visitDocument = useDocumentSelector(current => current);
  const [hasInvalidFacings, setHasInvalidFacings] = useState(false);
  const { products } = visitDocument.configSnapshot;
  const productOptions = useMemo(
    () => products.map(toProductOption),
    [products],
  );
  const savedPlacement = findEntry(visitDocument, 'placements', placementId);
  const placement = savedPlacement ?? { ...BLANK_PLACEMENT, id: placementId };
  const missingParts = listMissingParts(visitDocument, placement);
  const completion = useTaskCompletion(missingParts[0]);
  const { areErrorsShown, getCardProps } = completion;

  const isMissing = part => areErrorsShown && missingParts.includes(part);
  const saveChanges = changes =>
    applyEdit(updatePlacement, placementId, changes);

  function changeFacings(facings) {
    const isInvalid = Number.isNaN(facings);
    setHasInvalidFacings(isInvalid);
    saveChanges({ facings: isInvalid ? null : facings });
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: 'Remove this placement?',
      message:
        'Its products, facings and photos will be removed from this visit.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      applyEdit(removePlacement, placementId);
      navigation.goBack();
    }
  }

  const removeAction = {
    icon: 'trash-can-outline',
    label: 'Remove placement',
    onPress: confirmRemoval,
  };
  return (
    <TaskScreen
      title="Placement"
      actions={savedPlacement && [removeAction]}
      problem={describeMissingParts(visitDocument, placement)}
      completion={completion}
    >
      <Card {...getCardProps('type')}>
        <OptionField
          isRequired
          label="Type"
          options={TYPE_OPTIONS}
          value={placement.type}
          error={isMissing('type') ? 'Choose a type.' : undefined}
          onChange={type => saveChanges({ type })}
        />
      </Card>
      {products.length > 0 && (
        <Card {...getCardProps('products')}>
          <SelectField
            isRequired
            isMultiple
            label="Products"
            options={productOptions}
            value={placement.productIds}
            error={isMissing('products') ? 'Choose a product.' : undefined}
            onChange={productIds => saveChanges({ productIds })}
          />
        </Card>
      )}
      <Card {...getCardProps('facings')}>
        <NumberField
          isRequired
          kind="count"
          label="Facings"
          hint="Of all these products together"
          returnKeyType="done"
          value={hasInvalidFacings ? NaN : placement.facings}
          error={isMissing('facings') ? 'Enter the facings.' : undefined}
          onChange={changeFacings}
        />
      </Card>
      <Card {...getCardProps('photo')}>
        <PhotoField
          isRequired
          label="Photo"
          owner={{ ownerType: 'placement', ownerId: placementId }}
          isMissing={isMissing('photo')}
        />
      </Card>
    </TaskScreen>
  );
}

/** Edits the placement `placementId`. A new one is created by its first answer or photo. */
export function PlacementEditorScreen({ route }) {
  const { visitId, placementId } = route.params;
  return (
    <TaskProvider visitId={visitId}>
      <PlacementEditor placementId={placementId} />
    </TaskProvider>
  );
}
