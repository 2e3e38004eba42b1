import {cloudServerSchema} from './cloudServerSchema';

const SERVER = {
  issuer: 'https://id.example.com',
  clientId: 'emberturn',
  folderUrl: 'https://cloud.example.com/dav',
};
const NOT_HTTPS = 'must start with https://';
const MALFORMED = 'must look like https://cloud.example.com/dav/backups';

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

test.each(['issuer', 'clientId', 'folderUrl'])('%s is required', field => {
  expect(messageFor({[field]: ' '})).toBe('is required');
  expect(messageFor({[field]: undefined})).toBe('is required');
});

test.each([
  ['http://cloud.example.com', NOT_HTTPS],
  ['cloud.example.com', NOT_HTTPS],
  ['https://', MALFORMED],
  ['https://cloud example.com', MALFORMED],
  ['https://cloud.example.com:port', MALFORMED],
  ['https://gm:password@cloud.example.com', MALFORMED],
  ['https://cloud.example.com/one\ntwo', MALFORMED],
  ['https://cloud.example.com/files?dir=/Games', "can't contain ? or #"],
])('%j is refused with its reason', (folderUrl, message) => {
  expect(messageFor({folderUrl})).toBe(message);
});

test('an address has at most 2,000 characters', () => {
  expect(messageFor({issuer: `https://${'a.'.repeat(100000)}!`})).toBe(
    'must be at most 2,000 characters',
  );
});
