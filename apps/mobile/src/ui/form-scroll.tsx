import { useRef, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { space } from './theme';

/** Keeps the field being typed in within view when the keyboard takes room, as only iOS does not. */
export function FormScroll(props: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const scrolled = useRef(0);

  const following: ScrollViewProps = {
    innerViewRef: content,
    onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent: { layout } }) =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const y = Math.min(top, top + height + space.xl - layout.height);
          if (y > scrolled.current) scroller.current?.scrollTo({ y });
        },
        // The field is in another scroll view.
        () => {},
      ),
  };
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'ios' && following)}
      {...props}
    />
  );
}
