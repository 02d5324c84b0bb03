/** The state of an import from choosing its file until it is started. */

/** The option that answers each type of question that is not about a field's column. */
const OPTION_NAMES = {
  period_end: 'periodEnd',
  date_format: 'dateFormat',
  decimal_separator: 'decimalSeparator',
};

export const IMPORT_STEP_LABELS = ['File', 'Columns', 'Preview', 'Import'];
export const IMPORT_STEP_INDEXES = {
  file: 0,
  upload: 0,
  columns: 1,
  preview: 2,
  run: 3,
};

export const LEAVE_IMPORT_CONFIRMATION = {
  title: 'Leave without importing?',
  message: 'Nothing from this file has been imported yet.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
  isDestructive: true,
};

export const INITIAL_IMPORT_FLOW = {
  file: null,
  uploadPct: 0,
  isWaiting: false,
  error: null,
  preview: null,
  // `{ columns, periodEnd, dateFormat, decimalSeparator }`: as edited, and as `preview` reflects them.
  answers: null,
  previewedAnswers: null,
  // The server stops asking an answered question, so these are kept for changing the answer.
  optionQuestions: [],
  isEditingColumns: false,
  hasTriedToContinue: false,
};

const isOptionQuestion = question => question.type in OPTION_NAMES;

/** Fixes each field's column as shown, so that changing one field cannot rematch another. */
function listDecidedColumns({ fields, questions }) {
  const openFields = questions
    .filter(question => !isOptionQuestion(question))
    .map(question => question.field);
  return Object.fromEntries(
    fields
      .filter(({ field }) => !openFields.includes(field))
      .map(({ field, header }) => [field, header]),
  );
}

/** A question lapses when its field gets another column than the one that it was asked about. */
function listOptionQuestions({ optionQuestions, answers }) {
  return optionQuestions.filter(
    question => answers.columns[question.field] === question.header,
  );
}

/** Returns the ImportOptions of a preview or a run. */
export function getImportOptions(flow) {
  const options = { columns: flow.answers.columns };
  for (const { type } of listOptionQuestions(flow)) {
    options[OPTION_NAMES[type]] = flow.answers[OPTION_NAMES[type]];
  }
  return options;
}

function applyPreview(flow, preview) {
  const columns = listDecidedColumns(preview);
  const answers = { ...(flow.answers && getImportOptions(flow)), columns };
  const newQuestions = preview.questions
    .filter(isOptionQuestion)
    .map(question => ({ ...question, header: columns[question.field] }));
  const keptQuestions = listOptionQuestions({ ...flow, answers }).filter(kept =>
    newQuestions.every(question => question.type !== kept.type),
  );
  return {
    ...flow,
    preview,
    answers,
    previewedAnswers: answers,
    optionQuestions: [...keptQuestions, ...newQuestions],
    isWaiting: false,
    isEditingColumns: false,
    hasTriedToContinue: false,
  };
}

/** Ignores changes during a request, whose preview would not reflect them. */
function changeAnswers(flow, changes) {
  return flow.isWaiting
    ? flow
    : { ...flow, error: null, answers: { ...flow.answers, ...changes } };
}

function chooseColumn(flow, field, header) {
  return changeAnswers(flow, {
    columns: { ...flow.answers.columns, [field]: header },
  });
}

export function reduceImportFlow(flow, action) {
  switch (action.type) {
    case 'reset':
      return INITIAL_IMPORT_FLOW;
    case 'fileChosen':
      return { ...INITIAL_IMPORT_FLOW, file: action.file, isWaiting: true };
    case 'uploadProgressed':
      return { ...flow, uploadPct: action.uploadPct };
    case 'requestSent':
      return { ...flow, isWaiting: true, error: null };
    case 'requestFailed':
      return { ...flow, isWaiting: false, error: action.error };
    case 'previewReceived':
      return applyPreview(flow, action.preview);
    case 'columnChosen':
      return chooseColumn(flow, action.field, action.header);
    case 'questionAnswered':
      return isOptionQuestion(action.question)
        ? changeAnswers(flow, {
            [OPTION_NAMES[action.question.type]]: action.value,
          })
        : chooseColumn(flow, action.question.field, action.value);
    case 'columnsOpened':
      return { ...flow, isEditingColumns: true, error: null };
    case 'columnsClosed':
      return {
        ...flow,
        answers: flow.previewedAnswers,
        isWaiting: false,
        isEditingColumns: false,
        hasTriedToContinue: true,
        error: null,
      };
    default:
      throw new Error(`Unknown import flow action type ${action.type}.`);
  }
}

/** Returns 'file', 'upload', 'columns' or 'preview'. */
export function getImportStep({ file, preview, isEditingColumns }) {
  if (!preview) {
    return file ? 'upload' : 'file';
  }
  return preview.result && !isEditingColumns ? 'preview' : 'columns';
}

/** Leaving does not cancel a start request, so nothing is lost while it is in flight. */
export function hasWorkToLose(flow) {
  return {
    file: false,
    upload: flow.isWaiting,
    columns: true,
    preview: !flow.isWaiting,
  }[getImportStep(flow)];
}

export function hasUnsentAnswers(flow) {
  return flow.answers !== flow.previewedAnswers;
}

function getAnswer(answers, question) {
  return isOptionQuestion(question)
    ? answers[OPTION_NAMES[question.type]]
    : answers.columns[question.field];
}

/** Returns the questions to show, each with its `answer` (undefined if none) and `isOpen`. */
export function listImportQuestions(flow) {
  const { answers, preview } = flow;
  const columnQuestions = preview.questions.filter(
    question => !isOptionQuestion(question),
  );
  return [...columnQuestions, ...listOptionQuestions(flow)].map(question => {
    const answer = getAnswer(answers, question);
    const isOpen =
      question.type === 'missing_column'
        ? !answer &&
          !(question.field === 'unitsSold' && answers.columns.stockOnHand)
        : answer === undefined;
    return { ...question, answer, isOpen };
  });
}
