import { AccessibilityInfo, Platform } from 'react-native';
import { renderComponent } from '../../../../test/renderComponent';
import { Banner, FieldError } from '../..';

function getAnnouncedMessages() {
  const announceMock =
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility;
  return announceMock.mock.calls.map(([message]) => message);
}

beforeEach(() => jest.clearAllMocks());

it("announces a field's error", async () => {
  await renderComponent(<FieldError message="Fill in this field." />);

  expect(getAnnouncedMessages()).toEqual(['Fill in this field.']);
});

it('announces an error banner', async () => {
  await renderComponent(<Banner variant="error" message="Could not save." />);

  expect(getAnnouncedMessages()).toEqual(['Could not save.']);
});

it('does not announce a warning banner, which list rows repeat', async () => {
  await renderComponent(<Banner variant="warning" message="Check the unit." />);

  expect(getAnnouncedMessages()).toEqual([]);
});
