/** The wording of an import's columns and questions. */

const FORMAT_DESCRIPTIONS = {
  'DD/MM/YYYY': 'The day comes first',
  'MM/DD/YYYY': 'The month comes first',
  'YY/MM/DD': 'The year comes first',
  '.': 'Numbers look like 1,234.56',
  ',': 'Numbers look like 1.234,56',
};

const NO_COLUMN_OPTION = { value: null, label: 'Don’t import' };

export function describeSamples({ sampleValues }) {
  return sampleValues.length > 0 ? sampleValues.join(' · ') : 'No values';
}

function toColumnOption(column) {
  return {
    value: column.header,
    label: column.header,
    description: describeSamples(column),
  };
}

/** Returns the options of any field's column: each column of the file, then none. */
export function listColumnOptions(preview) {
  return [...preview.columns.map(toColumnOption), NO_COLUMN_OPTION];
}

function listCandidateOptions({ choices }, preview) {
  return preview.columns
    .filter(({ header }) => choices.some(({ value }) => value === header))
    .map(toColumnOption);
}

/**
 * Returns the `title`, `hint` and `options` of `question`. `control` is 'choice' for a few options
 * in view, 'column' for a picker of the file's columns, or 'date'; the last two have a `label`.
 */
export function describeImportQuestion(question, preview) {
  const { label, isRequired } = preview.fields.find(
    ({ field }) => field === question.field,
  );
  switch (question.type) {
    case 'ambiguous_column':
      return {
        control: 'choice',
        title: `Which column is “${label}”?`,
        hint: 'The headers leave this open. Check the values.',
        options: [
          ...listCandidateOptions(question, preview),
          ...(isRequired ? [] : [NO_COLUMN_OPTION]),
        ],
      };
    case 'missing_column':
      return {
        control: 'column',
        title: `Which column is “${label}”?`,
        hint:
          question.field === 'unitsSold'
            ? 'If the file has only stock, choose a column for “Stock on hand” below instead.'
            : 'No header in the file looks like it.',
        label: `Column for ${label}`,
        options: preview.columns.map(toColumnOption),
      };
    case 'period_end':
      return {
        control: 'date',
        title: 'On which day did this period end?',
        hint: 'No date column was found, so this date applies to every row.',
        label: 'Last day of the period',
      };
    default: {
      const noun = question.type === 'date_format' ? 'date' : 'number';
      return {
        control: 'choice',
        title: `Which ${noun} is “${question.exampleValue}”?`,
        hint: `It’s in the column “${question.header}”. Your answer applies to every ${noun} in the file.`,
        options: question.choices.map(choice => ({
          ...choice,
          description: FORMAT_DESCRIPTIONS[choice.value],
        })),
      };
    }
  }
}

const MAXIMUM_LISTED_HEADER_COUNT = 4;

/** Returns a `title` that counts the file's used columns, and a `subtitle` that names the others. */
export function summarizeColumns({ columns, fields, isMappingRemembered }) {
  const unusedHeaders = columns
    .map(column => column.header)
    .filter(header => fields.every(field => field.header !== header));
  const usedCount = columns.length - unusedHeaders.length;
  const listedHeaders = unusedHeaders.slice(0, MAXIMUM_LISTED_HEADER_COUNT);
  const unlistedCount = unusedHeaders.length - listedHeaders.length;
  const sentences = [
    isMappingRemembered && 'Remembered from your last file like this.',
    unusedHeaders.length > 0 &&
      `Not used: ${listedHeaders.join(', ')}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}`,
  ];
  return {
    title: `${usedCount} of ${columns.length} columns used`,
    subtitle: sentences.filter(Boolean).join(' '),
  };
}
