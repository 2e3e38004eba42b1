import {toBaseUrl} from './address';

test.each([
  ['https://example.com/', 'https://example.com'],
  ['https://Example.com:443/Dav//', 'https://example.com/Dav'],
  ['https://[2001:db8::7]:8443/a$b', 'https://[2001:db8::7]:8443/a$b'],
  ['https://example.com/Mes règles', 'https://example.com/Mes%20r%C3%A8gles'],
  ['https://example.com/My%20games', 'https://example.com/My%20games'],
  ['https://example.com/100%', 'https://example.com/100%25'],
])('%s is sent as %s', (typed, sent) => {
  expect(toBaseUrl(typed)).toBe(sent);
});
