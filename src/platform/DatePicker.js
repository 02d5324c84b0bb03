import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet, Button } from '../components';
import { useTheme } from '../theme';

function AndroidDateDialog({ initialDate, limits, onConfirm, onClose }) {
  // The library's component would reopen the dialog, and reset the selection, on each render.
  const handleValueChange = useEffectEvent((_event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onClose());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...limits,
      mode: 'date',
      value: initialDate,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: error => {
        handleDismiss();
        console.error(error);
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

function IosDateSheet({ initialDate, limits, onConfirm, onClose }) {
  const { colors } = useTheme();
  const [draftDate, setDraftDate] = useState(initialDate);
  return (
    <BottomSheet
      isOpen
      title="Select date"
      onClose={onClose}
      footer={<Button title="Done" onPress={() => onConfirm(draftDate)} />}
    >
      <DateTimePicker
        {...limits}
        mode="date"
        display="inline"
        accentColor={colors.primary}
        value={draftDate}
        onValueChange={(_event, date) => setDraftDate(date)}
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

/** Takes and reports yyyy-MM-dd text, which date-fns parses and formats in local time. */
export function DatePicker({
  isOpen,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}) {
  if (!isOpen) {
    return null;
  }

  const limits = {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
  let initialDate = value ? parseISO(value) : new Date();
  if (minimumDate && initialDate < limits.minimumDate) {
    initialDate = limits.minimumDate;
  } else if (maximumDate && initialDate > limits.maximumDate) {
    initialDate = limits.maximumDate;
  }

  function confirmDate(date) {
    onSelect(formatISO(date, { representation: 'date' }));
    onClose();
  }

  const Dialog = Platform.OS === 'ios' ? IosDateSheet : AndroidDateDialog;
  return (
    <Dialog
      initialDate={initialDate}
      limits={limits}
      onConfirm={confirmDate}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
