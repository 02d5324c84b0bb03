import { useNavigation } from '@react-navigation/native';
import uuid from 'react-native-uuid';
import { Button, EmptyState, SectionTitle } from '../../components';
import {
  TaskProvider,
  TaskScreen,
  useDocumentSelector,
  useTaskCompletion,
} from '../../components/tasks';
import { formatCount } from '../../domain/formatting';
import { getPlacementsProblem, isPlacementComplete } from '../../domain/tasks';
import { PlacementCard } from './PlacementCard';

function PlacementList({ visitId }) {
  const navigation = useNavigation();
  const visitDocument = useDocumentSelector(current => current);
  const { placements } = visitDocument;
  const completion = useTaskCompletion(
    placements.find(placement => !isPlacementComplete(visitDocument, placement))
      ?.id,
  );
  const openPlacement = placementId =>
    navigation.navigate('PlacementEditor', { visitId, placementId });
  const addAction = {
    title: 'Add placement',
    icon: 'plus',
    variant: 'secondary',
    onPress: () => openPlacement(uuid.v4()),
  };

  return (
    <TaskScreen
      title="Activation/Placement"
      problem={getPlacementsProblem(visitDocument)}
      completion={completion}
    >
      {placements.length === 0 ? (
        <EmptyState
          icon="star-four-points-outline"
          title="No placements yet"
          message="Add each end cap, island or cooler that shows your products. Skip this task if there are none."
          action={addAction}
        />
      ) : (
        <>
          <SectionTitle title={formatCount(placements.length, 'placement')} />
          {placements.map(placement => (
            <PlacementCard
              key={placement.id}
              placement={placement}
              areErrorsShown={completion.areErrorsShown}
              onPress={() => openPlacement(placement.id)}
              {...completion.getCardProps(placement.id)}
            />
          ))}
          <Button {...addAction} />
        </>
      )}
    </TaskScreen>
  );
}

export function PlacementsScreen({ route }) {
  const { visitId } = route.params;
  return (
    <TaskProvider visitId={visitId}>
      <PlacementList visitId={visitId} />
    </TaskProvider>
  );
}
