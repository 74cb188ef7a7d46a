import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { ReferenceBar } from '../ReferenceBar';

const HIDDEN = { includeHiddenElements: true };

function renderBar(value, verdict, language = 'en') {
  const measurement = { result: { value, comparator: null }, verdict };
  return renderComponent(
    <ReferenceBar range={{ low: 0.3, high: 4.2 }} measurement={measurement} />,
    { language },
  );
}

it("labels a bound in the app's language", async () => {
  await renderBar(2, 'in_range', 'de');

  expect(screen.getByText('4,2', HIDDEN)).toBeOnTheScreen();
});

it('shows an arrow for a value beyond the scale', async () => {
  await renderBar(40, 'high');

  expect(screen.getByTestId('overflow-above', HIDDEN)).toBeOnTheScreen();
});

it('draws nothing for a result in another unit', async () => {
  await renderBar(2, 'unit_differs');

  expect(screen.queryByTestId('reference-bar', HIDDEN)).toBeNull();
});
