import { format } from 'node:util';

// Messages are collected rather than thrown, because React and the app's own
// error handling would catch an error thrown from inside `console.error`.
const messages = [];

function interceptConsole() {
  for (const methodName of ['error', 'warn']) {
    console[methodName] = (...values) => {
      messages.push(`Unexpected console.${methodName}: ${format(...values)}`);
    };
  }
}

interceptConsole();

afterEach(() => {
  // Also removes the spy of a test that expected a message.
  interceptConsole();
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
});
