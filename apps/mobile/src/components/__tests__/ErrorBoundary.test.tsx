import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { renderComponent } from '../../../test/renderComponent';
import { Text } from '../../design-system';
import { ErrorBoundary } from '../ErrorBoundary';

const getContent = jest.fn();

function Content() {
  return <Text>{getContent()}</Text>;
}

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  getContent.mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
});

afterEach(() => console.error.mockRestore());

it('shows a message in place of a screen that throws', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders the screen again on retry', async () => {
  getContent.mockReturnValue('Recovered');

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
