import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const MIN_FONT_SIZE = 4;

/** Scales text as a phone's text size setting does. react-native-web has no such setting. */
export function emulateFontScale(fontScale) {
  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = function ScaledText(props, forwardedRef) {
      const ref = useRef(null);
      useImperativeHandle(forwardedRef, () => ref.current);
      useLayoutEffect(() => {
        if (props.adjustsFontSizeToFit) shrinkToFit(ref.current);
      });
      return render({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
    };
  }
}

function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  if (!allowFontScaling || !fontSize) return null;
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  return {
    fontSize: fontSize * multiplier,
    ...(lineHeight && { lineHeight: lineHeight * multiplier }),
  };
}

// Emulates `adjustsFontSizeToFit` for one line of text.
function shrinkToFit(element) {
  let fontSize = parseFloat(getComputedStyle(element).fontSize);
  // `scrollWidth` is rounded, and would miss an overflow of less than a pixel.
  const textRange = document.createRange();
  textRange.selectNodeContents(element);
  const getWidth = (target) => target.getBoundingClientRect().width;
  while (getWidth(textRange) > getWidth(element) && fontSize > MIN_FONT_SIZE) {
    fontSize -= 1;
    element.style.fontSize = `${fontSize}px`;
  }
}
