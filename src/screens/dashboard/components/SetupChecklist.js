import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  EmptyState,
  Icon,
  ListRow,
  RowGroup,
  SectionTitle,
  Text,
} from '../../../components';
import { countWhere } from '../../../domain/collections';
import { formatCount } from '../../../domain/formatting';
import { isActiveRep } from '../../../domain/planning';
import { selectRecords } from '../../../store/recordSelectors';
import { useFocusedSelector } from '../../../store/useFocusedSelector';

const STEPS = [
  {
    noun: 'store',
    title: 'Add your stores',
    hint: 'Import a file, or add them one by one',
    screenName: 'Stores',
  },
  {
    noun: 'product',
    title: 'Add your products',
    hint: 'What reps count and price in each store',
    screenName: 'Products',
  },
  {
    noun: 'rep',
    title: 'Invite a rep',
    hint: 'They sign in with a link from their email',
    screenName: 'Team',
  },
  {
    noun: 'visit',
    title: 'Plan a visit',
    hint: 'Choose a rep, a store and a date',
    screenName: 'Plan',
  },
];

const selectCountsByNoun = state => ({
  store: selectRecords(state, 'stores').length,
  product: selectRecords(state, 'products').length,
  rep: countWhere(selectRecords(state, 'users'), isActiveRep),
  visit: selectRecords(state, 'visits').length,
});

/** The Dashboard of an organization without a submitted visit, with the steps that lead to one. */
export function SetupChecklist() {
  const navigation = useNavigation();
  const counts = useFocusedSelector(selectCountsByNoun, shallowEqual);
  const doneCount = countWhere(STEPS, step => counts[step.noun] > 0);

  function renderStep({ noun, title, hint, screenName }) {
    const isDone = counts[noun] > 0;
    const subtitle = isDone ? formatCount(counts[noun], noun) : hint;
    return (
      <ListRow
        key={noun}
        leading={
          <Icon
            name={isDone ? 'check-circle' : 'circle-outline'}
            color={isDone ? 'success' : 'border'}
            size={26}
          />
        }
        title={title}
        subtitle={subtitle}
        label={`${title}, ${isDone ? 'done' : 'to do'}, ${subtitle}`}
        onPress={() => navigation.navigate(screenName)}
      />
    );
  }

  return (
    <>
      <View>
        <EmptyState
          icon="chart-line"
          title="No submitted visits yet."
          message={
            doneCount === STEPS.length
              ? 'You’re all set. Scores appear here as soon as a rep submits a visit.'
              : 'Finish these steps, and scores appear here with your team’s first visit.'
          }
        />
      </View>
      <SectionTitle
        title="Get set up"
        right={
          <Text variant="caption">
            {doneCount} of {STEPS.length} done
          </Text>
        }
      />
      <RowGroup>{STEPS.map(renderStep)}</RowGroup>
    </>
  );
}
