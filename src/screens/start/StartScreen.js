import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ErrorState, PageHeader, Screen, ScrollBody } from '../../components';
import { restoreSession } from '../../store/sessionThunks';
import { createThemedStyles } from '../../theme';

/** Continues the launch screen while the stored data opens, and says so when it does not. */
export function StartScreen({ hasFailed }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  if (!hasFailed) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Starting"
        style={styles.launch}
      />
    );
  }
  return (
    <Screen header={<PageHeader title="Aislemark" />}>
      <ScrollBody>
        <ErrorState
          title="Your data didn’t open"
          message="Nothing was changed or deleted. Check that this phone has free storage and the newest version of the app."
          onRetry={() => dispatch(restoreSession())}
        />
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  launch: { flex: 1, backgroundColor: colors.header },
}));
