import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { Button, StackScreen } from '../../design-system';
import { useDiscardPrompt } from '../useDiscardPrompt';

const Stack = createStackNavigator();

function ListScreen() {
  return <StackScreen title="List" />;
}

function EditorScreen({ navigation }) {
  const { skipPrompt } = useDiscardPrompt(true);
  function saveAndClose() {
    skipPrompt();
    navigation.goBack();
  }
  return <StackScreen title="Editor" footer={<Button label="Save" onPress={saveAndClose} />} />;
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() =>
  renderComponent(
    <NavigationContainer
      initialState={{ index: 1, routes: [{ name: 'List' }, { name: 'Editor' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  ),
);

it('stays on the screen when the user keeps editing', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByRole('heading', { name: 'Editor' })).toBeOnTheScreen();
});

it('closes the screen when the user discards', async () => {
  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'List' })).toBeOnTheScreen();
});

it('closes the screen without asking after a save', async () => {
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'List' })).toBeOnTheScreen();
});
