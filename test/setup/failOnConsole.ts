import {format} from 'node:util';

// The messages are collected, because the code under test could catch an error thrown at once.
const messages: string[] = [];

for (const level of ['warn', 'error'] as const) {
  console[level] = (...values: unknown[]) => {
    messages.push(`console.${level}: ${format(...values)}`);
  };
}

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(messages.splice(0).join('\n\n'));
  }
});
