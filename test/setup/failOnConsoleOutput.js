import { format } from 'node:util';

const messages = [];

for (const methodName of ['warn', 'error']) {
  console[methodName] = (...parameters) => messages.push(format(...parameters));
}

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`Unexpected console output:\n${output}`);
});
