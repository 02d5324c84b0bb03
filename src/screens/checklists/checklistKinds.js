import {
  zPlanogramItemInput,
  zPopMaterialInput,
} from '../../api/generated/schemas';

/** What differs between the two checklists of a group, by table. */
export const CHECKLIST_KINDS = {
  planogramItems: {
    title: 'Planogram',
    noun: 'planogram item',
    icon: 'floor-plan',
    editorName: 'PlanogramItemEditor',
    schema: zPlanogramItemInput,
    field: {
      name: 'text',
      label: 'What to check',
      hint: 'Reps answer yes or no, as in “Brand block at eye level”.',
    },
    imageHint:
      'If the planogram has only one image, reps see it large above the whole list.',
    note: 'Reps answer yes or no to each item, in this order.',
    emptyMessage:
      'Add what a correct shelf looks like, such as “Brand block at eye level”. Until then, visits have no planogram task.',
  },
  popMaterials: {
    title: 'POP materials',
    noun: 'POP material',
    icon: 'sign-real-estate',
    editorName: 'PopMaterialEditor',
    schema: zPopMaterialInput,
    field: {
      name: 'name',
      label: 'Name',
      hint: 'What reps should find, such as “Shelf strip”.',
    },
    imageHint:
      'Shows reps the material and where it belongs, also without signal.',
    note: 'Reps check that each one is there and placed correctly, in this order.',
    emptyMessage:
      'Add the signs and displays that these stores should have. Until then, visits have no POP task.',
  },
};
