import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildAccountSnapshot, buildProfile } from '@venula/domain/testing';
import { Text } from 'react-native';
import { useProfile } from '../../data';
import { EvaluatedRecordContext, SnapshotContext } from '../../data/contexts';
import { ScreenRecord, SwipedRouteKeyContext } from '../ScreenRecord';

// Keeps the stack's transition callbacks from running outside `act`.
jest.useFakeTimers();

const Stack = createStackNavigator();
const EMPTY_RECORD = { draws: [], histories: new Map() };
const ROUTES = ['Bottom', 'Middle', 'Top'].map((name) => ({ key: name, name }));

function LanguageScreen({ route, navigation }) {
  return (
    <Text testID={route.name} onPress={() => navigation.goBack()}>
      {useProfile().language}
    </Text>
  );
}

function TestStack({ language, swipedRouteKey = null }) {
  return (
    <SnapshotContext value={buildAccountSnapshot({ profile: buildProfile({ language }) })}>
      <EvaluatedRecordContext value={EMPTY_RECORD}>
        <SwipedRouteKeyContext value={swipedRouteKey}>
          <NavigationContainer initialState={{ index: 2, routes: ROUTES }}>
            <Stack.Navigator
              screenOptions={{ headerShown: false, animation: 'none' }}
              screenLayout={({ children }) => <ScreenRecord>{children}</ScreenRecord>}
            >
              {ROUTES.map(({ name }) => (
                <Stack.Screen key={name} name={name} component={LanguageScreen} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </SwipedRouteKeyContext>
      </EvaluatedRecordContext>
    </SnapshotContext>
  );
}

function getScreen(name) {
  return screen.getByTestId(name, { includeHiddenElements: true });
}

beforeEach(async () => {
  await render(<TestStack language="en" />);
  await screen.rerender(<TestStack language="de" />);
});

it('updates the current screen', () => {
  expect(getScreen('Top')).toHaveTextContent('de');
});

it('does not update a covered screen', () => {
  expect(getScreen('Middle')).toHaveTextContent('en');
});

it('updates a screen when it becomes the current one', async () => {
  await fireEvent.press(getScreen('Top'));

  expect(getScreen('Middle')).toHaveTextContent('de');
});

it('updates only the screen that a swipe back reveals', async () => {
  await screen.rerender(<TestStack language="de" swipedRouteKey="Top" />);

  expect(getScreen('Middle')).toHaveTextContent('de');
  expect(getScreen('Bottom')).toHaveTextContent('en');
});
