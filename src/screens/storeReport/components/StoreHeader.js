import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Header, Text } from '../../../components';
import { PeriodPill } from '../../../components/reports';
import { formatStoreCode } from '../../../domain/formatting';
import { selectRecord } from '../../../store/recordSelectors';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  spacing,
} from '../../../theme';

/** The Store Report's header. `store` is undefined until the phone or the server has it. */
export function StoreHeader({ store, period, onPeriodChange }) {
  const styles = useStyles();
  const group = useSelector(state =>
    selectRecord(state, 'storeGroups', store?.groupId),
  );
  const details = [
    store && formatStoreCode(store.code),
    store?.deletedAt ? 'Deleted' : group?.name,
  ];
  return (
    <>
      <Header title="Store Report" subtitle={store?.name} />
      <View style={styles.bar}>
        <PeriodPill period={period} onChange={onPeriodChange} />
        <Text
          variant="caption"
          color="onHeaderSecondary"
          align="right"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.details}
        >
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.header,
  },
  details: { flex: 1 },
}));
