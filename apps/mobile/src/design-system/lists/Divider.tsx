import { styled, View } from 'tamagui';

export const Divider = styled(View, { height: 1, bg: 'border' });
