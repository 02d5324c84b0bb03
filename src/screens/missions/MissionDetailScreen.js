import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useGetMissionQuery } from '../../api/missions';
import {
  Chip,
  Header,
  ListRow,
  MissionBrief,
  QueryFallback,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../components';
import { StaleNotice, useQueryRefresh } from '../../components/reports';
import {
  formatDate,
  formatLongDate,
  formatMoney,
  formatStoreCode,
} from '../../domain/formatting';
import { MISSION_STATUS_LABELS } from '../../domain/labels';
import { isOpenStatus } from '../../domain/missions';
import {
  resolveSelection,
  selectMissions,
} from '../../domain/missionSelection';
import { selectOrganization } from '../../store/sessionSlice';
import { EditMissionSheet } from './components/EditMissionSheet';
import { MissionActions } from './components/MissionActions';
import { MissionResult } from './components/MissionResult';

function MissionFacts({ mission }) {
  const navigation = useNavigation();
  const currency = useSelector(state => selectOrganization(state).currency);
  const { status, visit, storeId, salesAtRisk } = mission;
  return (
    <RowGroup>
      {status === 'assigned' && (
        <ListRow
          icon="calendar-check-outline"
          title={`Assigned to ${visit.repName}`}
          subtitle={formatLongDate(visit.date)}
        />
      )}
      <ListRow
        icon="storefront-outline"
        title={mission.storeName}
        subtitle={formatStoreCode(mission.storeCode)}
        onPress={() => navigation.navigate('StoreReport', { storeId })}
      />
      <ListRow
        icon="trending-down"
        title={
          salesAtRisk === null
            ? 'No estimate of sales at risk'
            : `${formatMoney(salesAtRisk, currency)} at risk`
        }
        subtitle={`From the period that ended ${formatDate(mission.periodEnd)}`}
      />
      <ListRow
        icon={mission.requiresPhoto ? 'camera-outline' : 'camera-off-outline'}
        title={mission.requiresPhoto ? 'Photo required' : 'Photo optional'}
      />
    </RowGroup>
  );
}

export function MissionDetailScreen({ navigation, route }) {
  const query = useGetMissionQuery(route.params.missionId);
  const refreshProps = useQueryRefresh(query);
  const [isEditing, setIsEditing] = useState(false);
  const mission = query.currentData;
  const isOpen = mission !== undefined && isOpenStatus(mission.status);
  const editAction = {
    icon: 'pencil-outline',
    label: 'Edit mission',
    onPress: () => setIsEditing(true),
  };

  function leaveIfDeleted(action) {
    if (action === 'dismiss' && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={
        <Header
          title="Mission"
          subtitle={mission?.storeName}
          actions={isOpen ? [editAction] : []}
        />
      }
      footer={
        isOpen && (
          <MissionActions
            status={mission.status}
            target={resolveSelection(selectMissions([mission]))}
            onChanged={leaveIfDeleted}
          />
        )
      }
    >
      <StaleNotice query={query} />
      <ScrollBody {...refreshProps}>
        {mission ? (
          <>
            <MissionBrief
              mission={mission}
              chip={<Chip {...MISSION_STATUS_LABELS[mission.status]} />}
            />
            {mission.result && <MissionResult result={mission.result} />}
            <MissionFacts mission={mission} />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
      {isEditing && (
        <EditMissionSheet
          mission={mission}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
