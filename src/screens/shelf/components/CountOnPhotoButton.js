import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Icon, Text, Touchable } from '../../../components';
import { useCloseKeypad } from '../../../components/counts';
import { useDocumentSelector, useVisitId } from '../../../components/tasks';
import { countMarkers } from '../../../domain/facingMarkers';
import { formatNumber } from '../../../domain/formatting';
import { describeMarkedPhoto } from '../../../domain/markerOverlay';
import { createThemedStyles, sizes, spacing } from '../../../theme';

const TITLE = 'Count on a photo';

function ButtonContent({ category }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const visitId = useVisitId();
  const closeKeypad = useCloseKeypad();
  const markerCount = useDocumentSelector(
    visitDocument => countMarkers(visitDocument, category).totalCount,
  );

  return (
    <Touchable
      aria-label={describeMarkedPhoto(TITLE, markerCount)}
      onPress={() => {
        closeKeypad();
        navigation.navigate('FacingMarkers', { visitId, category });
      }}
      style={styles.button}
    >
      <Icon name="gesture-tap" size={20} color="primary" />
      <Text variant="label" color="primary" style={styles.title}>
        {TITLE}
      </Text>
      {markerCount > 0 && (
        <Text variant="caption">{`${formatNumber(markerCount)} marked`}</Text>
      )}
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

export const CountOnPhotoButton = memo(ButtonContent);

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  title: { flex: 1 },
}));
