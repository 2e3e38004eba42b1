import {createAccount} from './account';
import {getFile, putFile} from './webDav';
import {withTimeout} from './withTimeout';

/**
 * Each failure has one of the codes in store/cloud/cloudMessages.js.
 * @typedef {object} CloudStore
 * @property {(server: object) => Promise<string|null>} connect
 *   Gives a reference to the token, or null if the user declines.
 * @property {() => Promise<boolean>} hasToken
 * @property {(name: string, json: string) => Promise<void>} upload
 * @property {(name: string, limit: {maxBytes: number}) => Promise<string|null>} download
 *   Gives null when there is no such file.
 * @property {() => Promise<void>} disconnect
 */

/** @returns {CloudStore} */
export const createCloudStore = () => {
  const {connect, disconnect, hasToken, withSession} = createAccount();

  const transfer = request =>
    withTimeout(signal => withSession(session => request(session, signal)));

  const upload = (name, json) =>
    transfer((session, signal) => putFile(session, name, json, {signal}));

  const download = (name, {maxBytes}) =>
    transfer((session, signal) => getFile(session, name, {maxBytes, signal}));

  return {connect, hasToken, upload, download, disconnect};
};
