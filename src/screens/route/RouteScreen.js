import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  EmptyState,
  FirstSyncGate,
  FloatingAddButton,
  ListBody,
  Screen,
  ScrollBody,
  SectionTitle,
  SyncBanner,
  useGrantedPosition,
  useSyncRefresh,
} from '../../components';
import { countRouteProgress, listRouteSections } from '../../domain/route';
import { selectToday } from '../../store/deviceSlice';
import { selectVisitsWithStores } from '../../store/repVisitSelectors';
import { useFocusedSelector } from '../../store/useFocusedSelector';
import { RouteHeader } from './components/RouteHeader';
import { VisitCard } from './components/VisitCard';

const SECTION_TITLES = {
  unfinished: 'Left to finish',
  upcoming: 'Up next',
  done: 'Done',
  skipped: 'Skipped',
  missed: 'Missed on earlier days',
};

function listRows(visits, today) {
  return listRouteSections(visits, today).flatMap(section =>
    section.visits.map((visit, index) => ({
      visit,
      title: index === 0 ? SECTION_TITLES[section.key] : undefined,
    })),
  );
}

export function RouteScreen({ navigation }) {
  const today = useSelector(selectToday);
  const visits = useFocusedSelector(selectVisitsWithStores);
  const { position, refreshPosition } = useGrantedPosition();
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const rows = useMemo(() => listRows(visits, today), [visits, today]);
  const progress = countRouteProgress(visits, today);
  const isTodayEmpty = progress.visitCount + progress.unplannedCount === 0;
  const chooseStore = () =>
    navigation.navigate('ChooseStore', { lastPosition: position });

  function refreshRoute() {
    refreshPosition();
    onRefresh();
  }

  const renderRow = ({ item: { visit, title }, index }) => (
    <View style={[styles.row, index > 0 && styles.laterRow]}>
      {title ? <SectionTitle title={title} /> : null}
      <VisitCard visit={visit} position={position} />
    </View>
  );

  const refreshProps = { isRefreshing, onRefresh: refreshRoute };
  const emptyState = (
    <EmptyState
      icon="map-marker-path"
      title="No visits assigned today."
      message="Visits appear here as soon as your supervisor plans them. You can also visit a store on your own."
      action={{ title: 'Visit a store', icon: 'plus', onPress: chooseStore }}
      secondaryAction={{
        title: 'Check again',
        icon: 'refresh',
        isLoading: isRefreshing,
        onPress: refreshRoute,
      }}
    />
  );

  return (
    <Screen header={<RouteHeader today={today} {...progress} />}>
      <FirstSyncGate>
        <SyncBanner />
        {rows.length === 0 ? (
          <ScrollBody {...refreshProps}>{emptyState}</ScrollBody>
        ) : (
          <ListBody
            hasAddButton={!isTodayEmpty}
            data={rows}
            extraData={position}
            keyExtractor={row => row.visit.id}
            renderItem={renderRow}
            ListHeaderComponent={isTodayEmpty ? emptyState : null}
            {...refreshProps}
          />
        )}
        {!isTodayEmpty && (
          <FloatingAddButton
            label="Visit another store"
            onPress={chooseStore}
          />
        )}
      </FirstSyncGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10 },
  laterRow: { paddingTop: 10 },
});
