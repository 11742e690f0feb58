import { parseEnvironment } from '../../functions/src/environment';

const variables = {
  OPERATOR_API_URL: 'https://operator.example.com/v1',
  OPERATOR_API_TOKEN: 'api-token',
  OPERATOR_WEBHOOK_TOKEN: 'w'.repeat(32),
  HASH_SECRET: 'h'.repeat(32),
  SMTP_URL: 'smtps://user:password@smtp.example.com:465',
  MAIL_FROM: 'tero@example.com',
  TRACKER_OFFLINE_MINUTES: '30',
};

test('a complete configuration is accepted', () => {
  expect(parseEnvironment(variables)).toEqual({
    ...variables,
    TRACKER_OFFLINE_MINUTES: 30,
  });
});

test.each(Object.keys(variables))('%s is required', name => {
  expect(() => parseEnvironment({ ...variables, [name]: undefined })).toThrow(
    name,
  );
});

test.each([
  ['HASH_SECRET', 'too-short'],
  ['OPERATOR_API_URL', 'http://operator.example.com'],
])('%s "%s" is refused', (name, value) => {
  expect(() => parseEnvironment({ ...variables, [name]: value })).toThrow(name);
});
