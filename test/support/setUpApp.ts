import { hideToast } from '../../src/store/toastStore';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  hideToast();
});

afterEach(() => {
  jest.clearAllTimers();
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
});
