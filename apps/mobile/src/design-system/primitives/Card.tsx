import { styled, YStack } from 'tamagui';
import { RADII, SHADOWS } from '../theme/metrics';

export const Card = styled(YStack, {
  bg: 'surface',
  rounded: RADII.card,
  p: '4',
  gap: '3',
  boxShadow: SHADOWS.card,
});
