// A console error or warning fails the test, unless the test mocks that console method itself.
import { format } from 'node:util';

const loggedErrors = [];

beforeEach(() =>
  ['error', 'warn'].forEach(method =>
    jest.spyOn(console, method).mockImplementation((...args) => {
      loggedErrors.push(new Error(`console.${method}: ${format(...args)}`));
    }),
  ),
);

afterEach(() => {
  const [firstError] = loggedErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
});
