import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
} from '../../../components';
import { countWhere } from '../../../domain/collections';
import { formatCount } from '../../../domain/formatting';
import { listImportQuestions } from '../../../domain/importFlow';
import { ColumnRow } from './ColumnRow';
import { QuestionCard } from './QuestionCard';
import { StepFooter } from './StepFooter';

/** The file's open questions, and the column of each field. */
export function ColumnsStep({
  header,
  flow,
  answerQuestion,
  chooseColumn,
  confirmColumns,
  chooseFile,
}) {
  const scrollRef = useRef(null);
  const { preview, answers, hasTriedToContinue, isWaiting } = flow;
  const questions = listImportQuestions(flow);
  const openCount = countWhere(questions, question => question.isOpen);

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [preview, hasTriedToContinue]);

  return (
    <Screen
      header={header}
      footer={
        <StepFooter
          flow={flow}
          hint={openCount > 0 && `${formatCount(openCount, 'question')} left`}
          action={{ title: 'Continue', onPress: confirmColumns }}
          chooseFile={chooseFile}
        />
      }
    >
      <ScrollBody ref={scrollRef}>
        <View style={[styles.content, isWaiting && styles.locked]}>
          {questions.map(question => (
            <QuestionCard
              key={`${question.type} ${question.field}`}
              question={question}
              preview={preview}
              hasError={hasTriedToContinue && question.isOpen}
              onAnswer={value => answerQuestion(question, value)}
            />
          ))}
          <SectionTitle title="Columns from your file" />
          <RowGroup>
            {preview.fields.map(({ field, label }) => (
              <ColumnRow
                key={field}
                label={label}
                header={answers.columns[field]}
                preview={preview}
                onChange={value => chooseColumn(field, value)}
              />
            ))}
          </RowGroup>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  locked: { opacity: 0.6, pointerEvents: 'none' },
});
