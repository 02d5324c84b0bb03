import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import {
  FirstSyncGate,
  MenuRow,
  PageHeader,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  SyncBanner,
  useSyncRefresh,
} from '../../components';
import { selectOrganization } from '../../store/sessionSlice';
import { SETUP_SECTIONS } from './setupSections';

function SetupRow({ screenName, selectCount, ...rowProps }) {
  const navigation = useNavigation();
  const count = useSelector(state => selectCount?.(state));
  return (
    <MenuRow
      {...rowProps}
      count={count}
      onPress={() => navigation.navigate(screenName)}
    />
  );
}

export function SetupScreen() {
  const organization = useSelector(selectOrganization);
  const refreshProps = useSyncRefresh();
  return (
    <Screen
      header={
        <>
          <PageHeader title="Setup" subtitle={organization.name} />
          <SyncBanner />
        </>
      }
    >
      <FirstSyncGate>
        <ScrollBody {...refreshProps}>
          {SETUP_SECTIONS.map(({ title, rows }) => (
            <Fragment key={title}>
              <SectionTitle title={title} />
              <RowGroup>
                {rows.map(row => (
                  <SetupRow key={row.screenName} {...row} />
                ))}
              </RowGroup>
            </Fragment>
          ))}
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
