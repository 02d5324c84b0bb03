import {
  Modal,
  Pressable,
  StyleSheet,
  Text,
  useColorScheme,
  View,
} from 'react-native';

const COLORS = {
  light: { surface: '#FFFFFF', text: '#14181F', hint: '#5B6472' },
  dark: { surface: '#262D37', text: '#F2F4F7', hint: '#A3ADBB' },
};

export function useSystemColors() {
  return COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** The dialog in which the operating system would show a picker. */
export function SystemDialog({ title, onClose, children }) {
  const colors = useSystemColors();

  return (
    <Modal transparent onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Text style={[styles.title, { color: colors.hint }]}>{title}</Text>
          {children}
          <DialogRow role="button" label="Cancel" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}

export function DialogRow({ label, ...pressableProps }) {
  const colors = useSystemColors();
  const color = pressableProps.disabled ? colors.hint : colors.text;

  return (
    <Pressable style={styles.row} {...pressableProps}>
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: 32,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: { maxHeight: '80%', paddingVertical: 8, borderRadius: 20 },
  title: { paddingHorizontal: 24, paddingVertical: 12, fontSize: 14 },
  row: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 24 },
  label: { fontSize: 16 },
});
