import { useSelector } from 'react-redux';
import {
  Avatar,
  Chip,
  ChipRow,
  ListRow,
  PageHeader,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
} from '../../components';
import { ROLE_LABELS } from '../../domain/labels';
import { useServices } from '../../services/ServicesContext';
import { selectOrganization, selectUser } from '../../store/sessionSlice';
import { FailedItems } from './components/FailedItems';
import { ReportEmailRow } from './components/ReportEmailRow';
import { SignOutButton } from './components/SignOutButton';
import { SyncStatusCard } from './components/SyncStatusCard';

export function SettingsScreen() {
  const user = useSelector(selectUser);
  const organization = useSelector(selectOrganization);
  const { model, systemName, systemVersion, appVersion, buildNumber } =
    useServices().deviceInfo.getDetails();

  return (
    <Screen
      header={<PageHeader title="Settings" subtitle={organization.name} />}
    >
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar name={user.displayName} size={56} />}
            title={user.displayName}
            subtitle={user.email}
          >
            <ChipRow>
              <Chip tone="info" label={ROLE_LABELS[user.role]} />
            </ChipRow>
          </ListRow>
        </RowGroup>
        {user.role === 'supervisor' && <ReportEmailRow />}
        <SectionTitle title="Sync" />
        <SyncStatusCard />
        <FailedItems />
        <SectionTitle title="This phone" />
        <RowGroup>
          <ListRow title="Device" trailing={model} />
          <ListRow title="System" trailing={`${systemName} ${systemVersion}`} />
          <ListRow
            title="App version"
            trailing={`${appVersion} (${buildNumber})`}
          />
        </RowGroup>
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
