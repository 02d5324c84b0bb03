import { useNavigation } from '@react-navigation/native';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { EmptyState } from '../states/EmptyState';

const MESSAGES = {
  visit: 'Your supervisor took it off your route. There’s nothing to do here.',
  store: 'Your supervisor deleted it. There’s nothing to do here.',
};

/** Replaces a rep's screen, called `title`, whose visit or store was deleted while it was open. */
export function RemovedVisitScreen({ title, noun = 'visit' }) {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={title} />}>
      <ScrollBody>
        <EmptyState
          icon="calendar-remove-outline"
          title={`This ${noun} was removed`}
          message={MESSAGES[noun]}
          action={{
            title: 'Back to route',
            onPress: () => navigation.popTo('Tabs', { screen: 'Route' }),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
