import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Room for the field's label above it, and for its error or button below it.
const TOP_MARGIN = 28;
const BOTTOM_MARGIN = 72;

/**
 * A `ScrollView` that keeps its focused field in view. iOS does not scroll to the field when a
 * `KeyboardAvoidingView` shrinks the view.
 */
export function FormScrollView(props) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    function scrollToField(left, top, width, height) {
      const offset = top + height + BOTTOM_MARGIN - viewportHeightRef.current;
      if (offset > 0) scrollViewRef.current.scrollTo({ y: Math.min(offset, top - TOP_MARGIN) });
    }

    // The measurement has no result for a field outside this view.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToField),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
      }}
      {...props}
    />
  );
}
