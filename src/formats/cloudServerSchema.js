import {z} from 'zod';
import {record, requiredText} from './fields';

const text = requiredText(2000);

// React Native's URL class accepts any text, and z.url() relies on that class.
const SCHEME = /^https:\/\//i;
const ADDRESS = /^https:\/\/(\w[\w.-]*|\[[\da-f:.]+\])(:\d{1,5})?(\/.*)?$/i;
const DISCOVERY_PATH = /\/\.well-known\/openid-configuration$/;

const address = example =>
  text.pipe(
    z
      .string()
      .regex(SCHEME, 'must start with https://')
      .regex(/^[^?#]*$/, "can't contain ? or #")
      .regex(ADDRESS, `must look like ${example}`)
      // Keyboards type "Https", and Android's sign-in accepts only lower case.
      .overwrite(value => value.replace(SCHEME, 'https://')),
  );

export const cloudServerSchema = record({
  issuer: address('https://cloud.example.com').transform(
    // Providers often show this longer address, which sign-in builds itself.
    value => value.replace(DISCOVERY_PATH, ''),
  ),
  clientId: text,
  folderUrl: address('https://cloud.example.com/dav/backups'),
});
