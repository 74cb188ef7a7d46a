import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { Sheet as TamaguiSheet, type ScrollViewRef } from 'tamagui';

/** Keeps the label above the focused field visible. */
const LABEL_CLEARANCE = 36;

/** The keyboard shrinks this view, and iOS does not keep the focused field inside it. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollViewRef>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    function scrollToFocusedInput(): void {
      if (contentRef.current === null) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(y - LABEL_CLEARANCE, 0) }),
      );
    }
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <TamaguiSheet.ScrollView
      ref={scrollViewRef}
      shrink={1}
      px={0}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </TamaguiSheet.ScrollView>
  );
}
