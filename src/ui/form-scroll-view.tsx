import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

import { spacing } from './tokens';

/** Aligns the focused field, with its label, to the top of `scrollView`, as far as it can scroll. */
function revealFocusedField(scrollView: ScrollView | null, content: View | null): void {
  if (!content || !Keyboard.isVisible()) return;
  TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top) =>
    scrollView?.scrollTo({ y: Math.max(0, top - spacing.touch), animated: false }),
  );
}

interface FormScrollViewProps {
  /** Applies to the content. */
  className: string;
  children: ReactNode;
}

/** The body of a panel that shrinks above the keyboard. iOS does not scroll it to the focused field. */
export function FormScrollView({ className, children }: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The keyboard event and the last resize can arrive in either order.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedField(scrollViewRef.current, contentRef.current),
    );
    return (): void => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={() => revealFocusedField(scrollViewRef.current, contentRef.current)}
    >
      <View ref={contentRef} className={className}>
        {children}
      </View>
    </ScrollView>
  );
}
