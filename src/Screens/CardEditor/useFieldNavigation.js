import { createContext, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** The fields that can hold an error or the focus, from top to bottom. */
const FIELD_ORDER = [
  'name',
  'price',
  'renewalDay',
  'baseUrl',
  'apiKey',
  'threshold',
  'endpointUrl',
  'timeout',
];

export const FieldNavigationContext = createContext(null);

function createFieldNavigation(scrollRef, contentRef) {
  const containers = {};
  const inputs = {};
  let focusedName = null;

  function scrollToField(name) {
    containers[name]?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y }),
    );
  }

  return {
    scrollToField,
    scrollToFocusedField: () => scrollToField(focusedName),
    scrollToFirstError: errors =>
      scrollToField(FIELD_ORDER.find(name => errors[name])),
    registerContainer(name, view) {
      containers[name] = view;
    },
    registerInput(name, input) {
      inputs[name] = input;
    },
    focusNextInput(name) {
      const laterNames = FIELD_ORDER.slice(FIELD_ORDER.indexOf(name) + 1);
      inputs[laterNames.find(laterName => inputs[laterName])].focus();
    },
    handleFocus(name) {
      focusedName = name;
      if (Keyboard.isVisible()) {
        scrollToField(name);
      }
    },
    handleBlur(name) {
      if (focusedName === name) {
        focusedName = null;
      }
    },
  };
}

/**
 * Moves the focus and the scroll position between fields, and keeps the focused
 * field above the keyboard. contentRef is for the view that holds every field.
 */
export function useFieldNavigation() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [fieldNavigation] = useState(() =>
    createFieldNavigation(scrollRef, contentRef),
  );

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      fieldNavigation.scrollToFocusedField,
    );
    return () => subscription.remove();
  }, [fieldNavigation]);

  return { scrollRef, contentRef, fieldNavigation };
}
