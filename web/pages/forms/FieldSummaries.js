import { useGetFormSummaryQuery } from '../../../src/api/answerReports';
import { formatAnswer } from '../../../src/domain/formAnswers';
import {
  formatDate,
  formatDateTime,
  formatNumber,
  formatPercent,
} from '../../../src/domain/formatting';
import { FIELD_TYPE_LABELS } from '../../../src/domain/labels';
import { calculatePercentage } from '../../../src/domain/scoring';
import {
  BarList,
  Card,
  Figures,
  Icon,
  PhotoGrid,
  QueryState,
} from '../../components';
import styles from './forms.module.css';

const MEAN_DIGIT_COUNT = 3;

/** Keeps two decimals of `mean`, or three significant digits when it is below 1. */
const roundMean = mean =>
  Number(
    Math.abs(mean) < 1 ? mean.toPrecision(MEAN_DIGIT_COUNT) : mean.toFixed(2),
  );

function ChoiceBars({ field }) {
  const items = field.answerCounts.map(({ value, count }) => {
    const percent = calculatePercentage(count, field.answeredCount);
    return {
      key: String(value),
      label: formatAnswer(field, value),
      text: `${formatNumber(count)} · ${formatPercent(percent)}`,
      percent,
    };
  });
  return <BarList items={items} />;
}

function FrequentTexts({ field }) {
  return (
    <ul className={styles.texts} aria-label="Most frequent answers">
      {field.answerCounts.map(({ value, count }) => (
        <li key={value}>
          <q>{value}</q>
          {count > 1 && (
            <span className="secondary">{formatNumber(count)} times</span>
          )}
        </li>
      ))}
    </ul>
  );
}

function NumberFigures({ field: { numbers } }) {
  const figures = [
    { label: 'Mean', text: formatNumber(roundMean(numbers.mean)) },
    { label: 'Total', text: formatNumber(numbers.total) },
    { label: 'Lowest', text: formatNumber(numbers.lowest) },
    { label: 'Highest', text: formatNumber(numbers.highest) },
  ];
  return <Figures figures={figures} />;
}

function DateFigures({ field: { dates } }) {
  const figures = [
    { label: 'Earliest', text: formatDate(dates.earliest) },
    { label: 'Latest', text: formatDate(dates.latest) },
  ];
  return <Figures figures={figures} />;
}

function NewestPhotos({ field }) {
  const photos = field.photos.map(photo => ({
    ...photo,
    label: field.label,
    caption: formatDateTime(photo.takenAt),
  }));
  return (
    <div className={styles.photos}>
      <PhotoGrid photos={photos} />
    </div>
  );
}

const SUMMARY_COMPONENTS = {
  text: FrequentTexts,
  number: NumberFigures,
  yes_no: ChoiceBars,
  single_choice: ChoiceBars,
  photo: NewestPhotos,
  date: DateFigures,
};

function FieldSummary({ field, responseCount }) {
  const { label, icon } = FIELD_TYPE_LABELS[field.type];
  const Summary = SUMMARY_COMPONENTS[field.type];
  return (
    <Card title={field.label}>
      <p className={`secondary ${styles.fieldType}`}>
        <Icon name={icon} size={16} />
        {label} · {formatNumber(field.answeredCount)} of{' '}
        {formatNumber(responseCount)} answered
      </p>
      {field.answeredCount > 0 && <Summary field={field} />}
    </Card>
  );
}

export function FieldSummaries({ formFilter }) {
  return (
    <QueryState query={useGetFormSummaryQuery(formFilter)}>
      {({ fields, responseCount }) => (
        <div className={styles.summaries}>
          {fields.map(field => (
            <FieldSummary
              key={field.id}
              field={field}
              responseCount={responseCount}
            />
          ))}
        </div>
      )}
    </QueryState>
  );
}
