import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, IconButton, Text, Touchable } from '../../../components';
import { addCalendarDays, parseCalendarDate } from '../../../domain/dates';
import {
  formatDate,
  formatLongDate,
  formatNumber,
  formatShortDate,
  formatWeekday,
} from '../../../domain/formatting';
import { listDayVisits, summarizeVisits } from '../../../domain/planning';
import { useServices } from '../../../services/ServicesContext';
import { selectToday } from '../../../store/deviceSlice';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';
import { describeSummary } from '../planTexts';
import { useWeek } from '../useWeek';

// Seven columns leave no room for larger text.
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

/** Formats a week briefly enough for the smallest phone, with its year only if that is not today's. */
function formatWeek(weekDates, today) {
  const lastDate = weekDates.at(-1);
  const isThisYear = lastDate.slice(0, 4) === today.slice(0, 4);
  return `${formatShortDate(weekDates[0])} – ${isThisYear ? formatShortDate(lastDate) : formatDate(lastDate)}`;
}

function DayButtonContent({ date, summary, isToday, isSelected, onChange }) {
  const styles = useStyles();
  const { visitCount, missedCount, skippedCount } = summary;
  const hasProblem = missedCount + skippedCount > 0;
  const secondaryColor = isSelected ? 'header' : 'onHeaderSecondary';
  return (
    <Touchable
      role="radio"
      aria-label={`${formatLongDate(date)}, ${describeSummary(summary)}`}
      aria-checked={isSelected}
      onPress={() => onChange(date)}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text variant="small" color={secondaryColor} {...TEXT_PROPS}>
        {formatWeekday(date)}
      </Text>
      <Text
        variant="header"
        color={isSelected ? 'header' : 'onHeader'}
        {...TEXT_PROPS}
      >
        {parseCalendarDate(date).getDate()}
      </Text>
      <View
        style={[
          styles.load,
          visitCount > 0 &&
            (isSelected ? styles.selectedLoad : styles.filledLoad),
          hasProblem && styles.problemLoad,
        ]}
      >
        {hasProblem && <Icon name="alert-circle" size={11} color="danger" />}
        <Text
          variant="chip"
          color={
            hasProblem ? 'danger' : visitCount > 0 ? 'onHeader' : secondaryColor
          }
          {...TEXT_PROPS}
        >
          {visitCount > 0 ? formatNumber(visitCount) : '–'}
        </Text>
      </View>
    </Touchable>
  );
}

const DayButton = memo(DayButtonContent);

/** The week of `date` with each day's visit count, for all reps or the one with `repId`. */
export function WeekStrip({ date, repId, onChange }) {
  const styles = useStyles();
  const { DatePicker } = useServices().pickers;
  const today = useSelector(selectToday);
  const { visitsByDate, weekDates } = useWeek(date);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const summaries = useMemo(
    () =>
      weekDates.map(weekDate =>
        summarizeVisits(listDayVisits(visitsByDate, weekDate, repId), today),
      ),
    [visitsByDate, weekDates, repId, today],
  );
  const weekText = formatWeek(weekDates, today);

  return (
    <>
      <View style={styles.toolbar}>
        <Touchable
          aria-label={`Go to a date: ${weekText}`}
          onPress={() => setIsPickerOpen(true)}
          style={[styles.textButton, styles.week]}
        >
          <Text
            variant="label"
            color="onHeader"
            style={styles.weekText}
            {...TEXT_PROPS}
          >
            {weekText}
          </Text>
          <Icon name="chevron-down" size={18} color="onHeader" />
        </Touchable>
        {date !== today && (
          <Touchable onPress={() => onChange(today)} style={styles.textButton}>
            <Text variant="label" color="onHeader" {...TEXT_PROPS}>
              Today
            </Text>
          </Touchable>
        )}
        <IconButton
          icon="chevron-left"
          label="Previous week"
          color="onHeader"
          onPress={() => onChange(addCalendarDays(date, -7))}
        />
        <IconButton
          icon="chevron-right"
          label="Next week"
          color="onHeader"
          onPress={() => onChange(addCalendarDays(date, 7))}
        />
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {weekDates.map((weekDate, index) => (
          <DayButton
            key={index}
            date={weekDate}
            summary={summaries[index]}
            isToday={weekDate === today}
            isSelected={weekDate === date}
            onChange={onChange}
          />
        ))}
      </View>
      <DatePicker
        isOpen={isPickerOpen}
        value={date}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  week: { flex: 1 },
  weekText: { flexShrink: 1 },
  days: { flexDirection: 'row', paddingHorizontal: 6 },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 5,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.onHeaderSecondary },
  selected: { backgroundColor: colors.onHeader },
  load: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    minWidth: 26,
    paddingHorizontal: 3,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
  filledLoad: { backgroundColor: colors.headerControl },
  selectedLoad: { backgroundColor: colors.header },
  problemLoad: { backgroundColor: colors.dangerBackground },
}));
