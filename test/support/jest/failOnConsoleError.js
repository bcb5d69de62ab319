import { format } from 'node:util';

// A test that expects an error replaces this recorder for its own duration:
// jest.spyOn(console, 'error').mockImplementation(() => {}).
let errorMessages = [];

beforeEach(() => {
  errorMessages = [];
  console.error = (...args) => errorMessages.push(format(...args));
});

afterEach(() => {
  if (errorMessages.length > 0) {
    throw new Error(`console.error was called:\n${errorMessages.join('\n\n')}`);
  }
});
