import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Stepper, Switch, Text, Touchable } from '../../../components';
import {
  ProductRow,
  useCloseKeypad,
  useNumberField,
} from '../../../components/counts';
import { useDocumentSelector, useVisitId } from '../../../components/tasks';
import { formatNumber } from '../../../domain/formatting';
import { createFacingsField } from '../../../domain/numberFields';
import { findEntry } from '../../../domain/visitDocument';
import { answerAvailability } from '../../../store/numberEntryThunks';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../../../theme';
import { OverrideFlag } from './OverrideFlag';

// A switch that is off would read as "not available", so an unanswered product has this instead.
function AbsentButton({ name, onPress }) {
  return (
    <Touchable
      aria-label={`Mark absent: ${name}`}
      onPress={onPress}
      style={styles.absentButton}
    >
      <Text
        variant="chip"
        color="primary"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {'Mark\nabsent'}
      </Text>
    </Touchable>
  );
}

export function ShelfRow({ product }) {
  const dispatch = useDispatch();
  const visitId = useVisitId();
  const closeKeypad = useCloseKeypad();
  const field = createFacingsField(product);
  const { previousValue, error, inputProps } = useNumberField(field);
  const isAvailable = useDocumentSelector(
    visitDocument =>
      findEntry(visitDocument, 'shelfEntries', product.id)?.available ?? null,
  );

  const changeAvailability = nextIsAvailable => {
    closeKeypad();
    dispatch(answerAvailability(visitId, field, nextIsAvailable));
  };

  return (
    <ProductRow
      name={product.name}
      caption={product.isOwnBrand ? 'Own' : 'Competitor'}
      previousText={previousValue !== null && formatNumber(previousValue)}
      flag={<OverrideFlag category={product.category} productId={product.id} />}
      error={error}
    >
      <View style={styles.controls}>
        <Stepper {...inputProps} isDanger={error !== null} />
        {isAvailable === null ? (
          <AbsentButton
            name={product.name}
            onPress={() => changeAvailability(false)}
          />
        ) : (
          <Switch
            label={`${product.name} available`}
            value={isAvailable}
            onChange={changeAvailability}
          />
        )}
      </View>
    </ProductRow>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  absentButton: {
    justifyContent: 'center',
    minWidth: 46,
    minHeight: sizes.touchTarget,
  },
});
