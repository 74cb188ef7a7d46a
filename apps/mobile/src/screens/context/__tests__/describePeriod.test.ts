import { createLocalization } from '../../../i18n/localization';
import { describePeriod } from '../describePeriod';

const localization = createLocalization('en');

it.each([
  ['current', null, 'since Jul 2024'],
  ['upcoming', null, 'from 3 Jul 2024'],
  ['past', null, '3 Jul 2024'],
  ['past', '2024-07-03', '3 Jul 2024'],
  ['past', '2024-07-10', '3 Jul 2024 – 10 Jul 2024'],
  ['past', '2025-02-01', 'Jul 2024 – Feb 2025'],
  ['current', '2025-02-01', '3 Jul 2024 – 1 Feb 2025'],
])('words a %s entry that ends on %s as "%s"', (status, validTo, expectedText) => {
  expect(describePeriod({ validFrom: '2024-07-03', validTo }, status, localization)).toBe(
    expectedText,
  );
});
