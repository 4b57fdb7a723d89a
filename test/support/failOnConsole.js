import { format } from 'node:util';

// Exact library messages that the app cannot prevent.
const IGNORED_MESSAGES = [
  // @react-navigation/stack uses InteractionManager.
  "InteractionManager has been deprecated and will be removed in a future release. Please refactor long tasks into smaller ones, and  use 'requestIdleCallback' instead.",
  // react-native-sortables passes dependency arrays, for its web build.
  '[Reanimated] Dependencies should only be used on the web and are always ignored on native. Check DevTools to see the offending code.',
  // A ScrollView has no native view tag in Jest.
  '[Reanimated] animatedRef is not initialized in useScrollOffset. Make sure to pass the animated ref to the scrollable component to get scroll offset updates.',
];

let messages = [];

// Messages are collected rather than thrown, because React or a catch block in
// the app could swallow the exception. A test that expects a message replaces
// the method with jest.spyOn.
for (const methodName of ['error', 'warn']) {
  console[methodName] = (...args) => {
    const message = format(...args);
    if (!IGNORED_MESSAGES.includes(message)) {
      messages.push(`console.${methodName}: ${message}`);
    }
  };
}

afterEach(() => {
  const unexpectedMessages = messages;
  messages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(unexpectedMessages.join('\n\n'));
  }
});
