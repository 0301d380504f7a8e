import clamp from 'lodash/clamp';
import { type ReactNode, useRef } from 'react';
import { Platform, ScrollView, TextInput, View } from 'react-native';

// Room for a field's label above it and its error below.
const MARGIN = 32;

interface SheetBodyProps {
  children: ReactNode;
  /** These scroll with the body, outside its padding. */
  above?: ReactNode;
  below?: ReactNode;
}

/** Scrolls, and keeps the field being typed in clear of the keyboard, which shortens the sheet as it rises. */
export function SheetBody({ children, above, below }: SheetBodyProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ offset: 0, height: 0 });

  function revealField(): void {
    // A browser does this itself.
    if (Platform.OS === 'web' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const { offset, height: room } = view.current;
      const y = Math.max(0, clamp(offset, top + height + MARGIN - room, top - MARGIN));
      if (y !== offset) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      className="shrink grow-0"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        view.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        revealField();
      }}
    >
      <View ref={content} collapsable={false} onFocus={revealField}>
        {above}
        <View className="gap-4 px-5 pb-4 pt-2">{children}</View>
        {below}
      </View>
    </ScrollView>
  );
}
