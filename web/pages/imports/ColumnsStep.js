import { countWhere } from '../../../src/domain/collections';
import { formatCount } from '../../../src/domain/formatting';
import { listImportQuestions } from '../../../src/domain/importFlow';
import {
  describeSamples,
  listColumnOptions,
} from '../../../src/domain/importQuestions';
import { Button, Card } from '../../components';
import { ColumnField } from './ColumnField';
import styles from './imports.module.css';
import { QuestionCard } from './QuestionCard';
import { StepFooter } from './StepFooter';

/** The file's open questions, and the column of each field. */
export function ColumnsStep({
  flow,
  answerQuestion,
  chooseColumn,
  confirmColumns,
  closeColumns,
  resetFlow,
}) {
  const { preview, answers, hasTriedToContinue, isWaiting, isEditingColumns } =
    flow;
  const questions = listImportQuestions(flow);
  const openCount = countWhere(questions, question => question.isOpen);

  return (
    <>
      <fieldset disabled={isWaiting} className={styles.stack}>
        {questions.map(question => (
          <QuestionCard
            key={`${question.type} ${question.field}`}
            question={question}
            preview={preview}
            hasError={hasTriedToContinue && question.isOpen}
            onAnswer={value => answerQuestion(question, value)}
          />
        ))}
        <Card title="Columns from your file">
          <div className={styles.fields}>
            {preview.fields.map(({ field, label }) => {
              const header = answers.columns[field];
              const column = preview.columns.find(
                item => item.header === header,
              );
              return (
                <ColumnField
                  key={field}
                  label={label}
                  hint={column && describeSamples(column)}
                  options={listColumnOptions(preview)}
                  value={header}
                  onChange={value => chooseColumn(field, value)}
                />
              );
            })}
          </div>
        </Card>
      </fieldset>
      <StepFooter
        flow={flow}
        hint={openCount > 0 && `${formatCount(openCount, 'question')} left`}
        resetFlow={resetFlow}
      >
        {isEditingColumns && (
          <Button onClick={closeColumns}>Back to the preview</Button>
        )}
        <Button variant="primary" isBusy={isWaiting} onClick={confirmColumns}>
          Continue
        </Button>
      </StepFooter>
    </>
  );
}
