import { useCallback, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  Card,
  FieldError,
  NumberInput,
  ProgressRing,
  Text,
} from '../../../components';
import { useNumberField } from '../../../components/counts';
import {
  useDocumentSelector,
  usePreviousDocument,
} from '../../../components/tasks';
import {
  formatCount,
  formatNumber,
  formatPercent,
} from '../../../domain/formatting';
import { createTotalField } from '../../../domain/numberFields';
import { getCategoryShare } from '../../../domain/shelf';
import { COMPACT_FONT_SCALE, spacing } from '../../../theme';
import { CountOnPhotoButton } from './CountOnPhotoButton';
import { OverrideFlag } from './OverrideFlag';

const MINIMUM_TEXT_WIDTH = 96;
const NARROW_WINDOW_WIDTH = 360;

// It selects the share itself, so that a product's count does not render the rest of the card.
function ShareFigures({ category, isNarrow, hasPreviousTotal }) {
  const { fontScale } = useWindowDimensions();
  const getShare = useCallback(
    visitDocument => getCategoryShare(visitDocument, category),
    [category],
  );
  const { ownFacings, totalFacings, sharePct } = useDocumentSelector(
    getShare,
    shallowEqual,
  );
  const previousDocument = usePreviousDocument();
  const previousShare = useMemo(
    () => previousDocument && getShare(previousDocument),
    [previousDocument, getShare],
  );
  const isTotalBlank = totalFacings === null;

  return (
    <>
      <ProgressRing
        label="Share of shelf"
        value={sharePct}
        size={isNarrow ? 60 : 84}
        text={isTotalBlank ? '–' : formatPercent(sharePct)}
      />
      <View
        style={[styles.texts, { flexBasis: MINIMUM_TEXT_WIDTH * fontScale }]}
      >
        <Text variant="rowTitle">Share of shelf</Text>
        <Text variant="caption">
          {formatCount(ownFacings, 'own facing')}
          {isTotalBlank ? '' : ` of ${formatNumber(totalFacings)}`}
        </Text>
        {hasPreviousTotal && (
          <Text variant="caption">
            {`Last visit ${formatPercent(previousShare.sharePct)}`}
          </Text>
        )}
      </View>
    </>
  );
}

/** A category's live share of shelf, with its total field and that field's error. */
export function ShareCard({ category }) {
  const { width } = useWindowDimensions();
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  const { error, previousValue, inputProps } = useNumberField(
    createTotalField(category),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <ShareFigures
          category={category}
          isNarrow={isNarrow}
          hasPreviousTotal={previousValue !== null}
        />
        <View style={styles.total}>
          <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            Total facings
          </Text>
          <NumberInput
            {...inputProps}
            align="center"
            width={isNarrow ? 76 : 88}
            isDanger={error !== null}
          />
        </View>
      </View>
      <FieldError message={error} />
      <OverrideFlag category={category} style={styles.flag} />
      <CountOnPhotoButton category={category} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingBottom: 0 },
  flag: { justifyContent: 'flex-end', marginTop: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  texts: { flexGrow: 1, gap: spacing.xs },
  total: { alignItems: 'center', gap: spacing.xs },
});
