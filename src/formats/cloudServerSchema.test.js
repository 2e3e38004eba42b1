import {cloudServerSchema} from './cloudServerSchema';

const SERVER = {
  issuer: 'https://id.example.com',
  clientId: 'emberturn',
  folderUrl: 'https://cloud.example.com/dav',
};
const NOT_HTTPS = 'The folder address must start with https://.';
const MALFORMED =
  'The folder address must look like https://cloud.example.com/dav/backups.';

const parse = values => cloudServerSchema.safeParse({...SERVER, ...values});
const messageFor = values => parse(values).error.issues[0].message;

test.each([
  'https://nas',
  'https://192.0.2.7:8443/dav/',
  'https://[2001:db8::7]/dav',
  'https://cloud.example.com/dav/spaces/a1$b2',
  'https://cloud.example.com/dav/files/gm@example.com/Mes règles',
])('%s is a folder address', folderUrl => {
  expect(parse({folderUrl}).data).toEqual({...SERVER, folderUrl});
});

test.each([
  ' https://id.example.com\n',
  'Https://id.example.com',
  'https://id.example.com/.well-known/openid-configuration',
])('%j reads as the sign-in address that was meant', issuer => {
  expect(parse({issuer}).data).toEqual(SERVER);
});

test.each([
  ['issuer', 'Enter the sign-in address.'],
  ['clientId', 'Enter the client ID.'],
  ['folderUrl', 'Enter the folder address.'],
])('%s is required', (field, message) => {
  expect(messageFor({[field]: ' '})).toBe(message);
  expect(messageFor({[field]: undefined})).toBe(message);
});

test.each([
  ['http://cloud.example.com', NOT_HTTPS],
  ['cloud.example.com', NOT_HTTPS],
  ['https://', MALFORMED],
  ['https://cloud example.com', MALFORMED],
  ['https://cloud.example.com:port', MALFORMED],
  ['https://gm:password@cloud.example.com', MALFORMED],
  ['https://cloud.example.com/one\ntwo', MALFORMED],
  [
    'https://cloud.example.com/files?dir=/Games',
    "The folder address can't contain ? or #.",
  ],
])('%j is refused with its reason', (folderUrl, message) => {
  expect(messageFor({folderUrl})).toBe(message);
});

test('an address has at most 2,000 characters', () => {
  expect(messageFor({issuer: `https://${'a.'.repeat(100000)}!`})).toBe(
    'The sign-in address can have up to 2,000 characters.',
  );
});
