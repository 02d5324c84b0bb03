import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { installBackButton } from '../../../dev/testing/backButton';
import { AppProviders, Button, Header, useDiscardGuard } from '..';

const Stack = createStackNavigator();
const pressBackButton = installBackButton();

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));
const queryHeading = name => screen.queryByRole('heading', { name });

const TitleScreen = ({ route }) => <Header title={route.name} />;

function ListScreen({ navigation, isDirty = false, ...headerProps }) {
  useDiscardGuard(isDirty, { title: 'Discard?', confirmLabel: 'Discard' });
  return (
    <>
      <Header title="List" {...headerProps} />
      <Button title="Open" onPress={() => navigation.navigate('Detail')} />
    </>
  );
}

async function renderList(props) {
  const navigationRef = createRef();
  await render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={TitleScreen} />
        <Stack.Screen name="List">
          {({ navigation }) => (
            <ListScreen navigation={navigation} {...props} />
          )}
        </Stack.Screen>
        <Stack.Screen name="Detail" component={TitleScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: AppProviders },
  );
  await act(() => navigationRef.current.navigate('List'));
}

async function openSearch() {
  const search = { value: 'cola', placeholder: 'Search', onChange: jest.fn() };
  await renderList({ search });
  await pressButton('Search');
  return search;
}

test('the back button closes an open search', async () => {
  const search = await openSearch();

  await pressBackButton();

  expect(search.onChange).toHaveBeenCalledWith('');
  expect(queryHeading('List')).toBeOnTheScreen();
});

test('the back button keeps the search of an unfocused screen', async () => {
  const search = await openSearch();
  await pressButton('Open');

  await pressBackButton();

  expect(search.onChange).not.toHaveBeenCalled();
  expect(queryHeading('Detail')).toBeNull();
});

test('the back button calls the onBack of a header', async () => {
  const onBack = jest.fn();
  await renderList({ onBack, isDirty: true });

  await pressBackButton();

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(queryHeading('Discard?')).toBeNull();
});

test('the back button opens the discard dialog of an edited form', async () => {
  await renderList({ isDirty: true });

  await pressBackButton();

  expect(queryHeading('Discard?')).toBeOnTheScreen();
});

test('the back button cancels an open dialog', async () => {
  await renderList({ isDirty: true });
  await pressButton('Back');

  await pressBackButton();

  expect(queryHeading('Discard?')).toBeNull();
  expect(queryHeading('List')).toBeOnTheScreen();
});
