import { format } from 'node:util';

let messages = [];

// Messages are collected rather than thrown, because React or a catch block in
// the app could swallow the exception. A test that expects a message replaces
// the method with jest.spyOn.
for (const methodName of ['error', 'warn']) {
  console[methodName] = (...args) =>
    messages.push(`console.${methodName}: ${format(...args)}`);
}

afterEach(() => {
  const unexpectedMessages = messages;
  messages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(unexpectedMessages.join('\n\n'));
  }
});
