import { useState } from 'react';
import { useListUsersQuery } from '../../api/users';
import {
  CardRow,
  EmptyState,
  FloatingAddButton,
  Header,
  ListBody,
  QueryFallback,
  Screen,
  ScrollBody,
  SectionTitle,
  SyncBanner,
  useSearch,
} from '../../components';
import { StaleNotice, useQueryRefresh } from '../../components/reports';
import { countWhere } from '../../domain/collections';
import { formatCount, formatNumber } from '../../domain/formatting';
import { groupMembers } from '../../domain/team';
import { MemberRow } from './components/MemberRow';

const NO_MEMBERS = [];
// A rep's sync sends no live update unless it changes something.
const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

const getMemberTexts = member => [member.displayName, member.email];

function listRows(matches) {
  return groupMembers(matches).flatMap(({ title, members }) => [
    { key: title, title: `${title} · ${formatNumber(members.length)}` },
    ...members.map((member, index) => ({
      key: member.id,
      member,
      isFirst: index === 0,
      isLast: index === members.length - 1,
    })),
  ]);
}

export function TeamScreen({ navigation }) {
  const query = useListUsersQuery(undefined, QUERY_OPTIONS);
  const refreshProps = useQueryRefresh(query);
  const [searchText, setSearchText] = useState('');
  const members = query.data ?? NO_MEMBERS;
  const matches = useSearch(members, getMemberTexts, searchText);
  const activeCount = countWhere(members, member => member.active);
  const isAlone = members.length === 1 && searchText === '';
  const openInvitation = () => navigation.navigate('Invite');

  const renderRow = ({ item: { title, member, isFirst, isLast } }) =>
    member ? (
      <CardRow isFirst={isFirst} isLast={isLast}>
        <MemberRow
          member={member}
          onPress={() =>
            navigation.navigate('TeamMember', { userId: member.id })
          }
        />
      </CardRow>
    ) : (
      <SectionTitle isInList title={title} />
    );

  if (!query.data) {
    return (
      <Screen header={<Header title="Team" />}>
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <Header
          title="Team"
          subtitle={formatCount(activeCount, 'active member')}
          search={{
            label: 'Search the team',
            value: searchText,
            onChange: setSearchText,
          }}
        />
      }
    >
      <SyncBanner />
      <StaleNotice query={query} />
      <ListBody
        hasAddButton
        data={listRows(matches)}
        keyExtractor={row => row.key}
        getItemType={row => (row.member ? 'member' : 'title')}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No one matches"
            message="Search by name or email address."
          />
        }
        ListFooterComponent={
          isAlone ? (
            <EmptyState
              icon="account-group-outline"
              title="No field reps yet"
              message="Invite them by email, then plan their visits."
              action={{
                icon: 'plus',
                title: 'Invite someone',
                onPress: openInvitation,
              }}
            />
          ) : null
        }
        {...refreshProps}
      />
      {!isAlone && (
        <FloatingAddButton label="Invite someone" onPress={openInvitation} />
      )}
    </Screen>
  );
}
