import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/useColors';

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
