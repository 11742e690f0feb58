// Tests inspect the log calls instead of printing the failures that they provoke.
jest.mock('firebase-functions/logger');

afterEach(() => jest.restoreAllMocks());
