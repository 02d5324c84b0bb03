import { useNavigation } from '@react-navigation/native';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { EmptyState } from '../states/EmptyState';

/** Replaces a rep's screen, called `title`, whose visit was deleted while it was open. */
export function RemovedVisitScreen({ title }) {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={title} />}>
      <ScrollBody>
        <EmptyState
          icon="calendar-remove-outline"
          title="This visit was removed"
          message="Your supervisor took it off your route. There’s nothing to do here."
          action={{
            title: 'Back to route',
            onPress: () => navigation.popTo('Tabs', { screen: 'Route' }),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
