import { useNavigation } from '@react-navigation/native';
import { ListRow, RowGroup } from '../../../components';
import {
  OUTCOMES_ICON,
  OUTCOMES_QUESTION,
  OUTCOMES_TITLE,
} from '../../../domain/missionOutcomes';

/** Opens Mission results for the list's store or group. */
export function OutcomesRow({ storeId, groupId }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={OUTCOMES_ICON}
        title={OUTCOMES_TITLE}
        subtitle={OUTCOMES_QUESTION}
        label={OUTCOMES_TITLE}
        onPress={() =>
          navigation.navigate('MissionOutcomes', { storeId, groupId })
        }
      />
    </RowGroup>
  );
}
