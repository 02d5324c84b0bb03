import { useId } from 'react';
import { describeImportQuestion } from '../../../src/domain/importQuestions';
import { Card, Notice, TextField } from '../../components';
import { ColumnField } from './ColumnField';
import styles from './imports.module.css';

function Choices({ label, options, value, error, onChange }) {
  const name = useId();
  return (
    <>
      <div role="radiogroup" aria-label={label} className={styles.fields}>
        {options.map(option => (
          <label key={JSON.stringify(option.value)} className={styles.choice}>
            <input
              type="radio"
              name={name}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            <span>
              {option.label}
              <span className="secondary">{option.description}</span>
            </span>
          </label>
        ))}
      </div>
      {error && <Notice tone="danger">{error}</Notice>}
    </>
  );
}

/** One question of an import with the control that answers it. */
export function QuestionCard({ question, preview, hasError, onAnswer }) {
  const {
    control,
    title,
    hint,
    label = title,
    options,
  } = describeImportQuestion(question, preview);
  const fieldProps = {
    label,
    value: question.answer,
    error: hasError && 'Answer this to continue.',
    onChange: onAnswer,
  };
  return (
    <Card title={title}>
      <div className={styles.stack}>
        <p className="secondary">{hint}</p>
        {control === 'choice' ? (
          <Choices {...fieldProps} options={options} />
        ) : (
          <div className={styles.fields}>
            {control === 'column' ? (
              <ColumnField {...fieldProps} options={options} />
            ) : (
              <TextField
                {...fieldProps}
                type="date"
                max="9999-12-31"
                value={question.answer ?? ''}
                onChange={date => onAnswer(date || undefined)}
              />
            )}
          </div>
        )}
      </div>
    </Card>
  );
}
