import {z} from 'zod';
import {formatNumber} from 'rules/wording';

const MAX_LENGTH = 2000;

// React Native's URL class accepts any text, and z.url() relies on that class.
const SCHEME = /^https:\/\//i;
const ADDRESS = /^https:\/\/(\w[\w.-]*|\[[\da-f:.]+\])(:\d{1,5})?(\/.*)?$/i;
const DISCOVERY_PATH = /\/\.well-known\/openid-configuration$/;

const text = label =>
  z
    .string(`Enter the ${label}.`)
    .trim()
    .min(1, `Enter the ${label}.`)
    .max(
      MAX_LENGTH,
      `The ${label} can have up to ${formatNumber(MAX_LENGTH)} characters.`,
    );

const address = (label, example) =>
  text(label)
    .regex(SCHEME, `The ${label} must start with https://.`)
    .regex(/^[^?#]*$/, `The ${label} can't contain ? or #.`)
    .regex(ADDRESS, `The ${label} must look like ${example}.`)
    // Keyboards type "Https", and Android's sign-in accepts only lower case.
    .overwrite(value => value.replace(SCHEME, 'https://'));

export const cloudServerSchema = z.object({
  issuer: address('sign-in address', 'https://cloud.example.com').overwrite(
    // Providers often show this longer address, which sign-in builds itself.
    value => value.replace(DISCOVERY_PATH, ''),
  ),
  clientId: text('client ID'),
  folderUrl: address('folder address', 'https://cloud.example.com/dav/backups'),
});
