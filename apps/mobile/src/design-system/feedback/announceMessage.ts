import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message`. VoiceOver knows neither live regions nor the alert role. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, each error of a form would cut off the previous one.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
