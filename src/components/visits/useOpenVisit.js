import { useNavigation } from '@react-navigation/native';
import { isVisitEditable } from '../../domain/visitStatus';

/** Returns a function that opens a rep's visit: its tasks, or its summary once it has ended. */
export function useOpenVisit() {
  const navigation = useNavigation();
  return visit =>
    navigation.navigate(
      visit.status === 'planned' || isVisitEditable(visit)
        ? 'StoreVisit'
        : 'VisitSummary',
      { visitId: visit.id },
    );
}
