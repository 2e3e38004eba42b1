import {SIZE_LIMIT} from 'formats/fileLimits';

/** What the user reads, by the failure's code. */
export const CLOUD_MESSAGES = {
  offline: "You're offline",
  timeout: 'Try again',
  busy: 'Try again',
  unexpected: 'Try again',
  noBackup: 'No backup found',
  notConnected: 'Connect cloud storage first.',
  unauthorized: 'Your cloud sign-in has ended. Reconnect to continue.',
  unreachable: "Couldn't reach the server. Try again.",
  noSignInServer:
    "Couldn't reach the sign-in server. Check the sign-in address and try again.",
  signInFailed:
    "Couldn't sign in. Check the client ID and this phone's clock, and try again.",
  noBrowser: 'Signing in needs a web browser. Install one and try again.',
  keychain: "Couldn't use this phone's secure storage. Try again.",
  forbidden: "Your account isn't allowed to use that cloud folder.",
  noFolder:
    "The cloud folder doesn't exist. Create it, or check the folder address.",
  redirected:
    'The folder address redirects to another. Disconnect, then connect with the final address.',
  rejected:
    'The server refused the request. Check that the folder address is a WebDAV folder.',
  full: 'Your cloud storage is full. Free some space and try again.',
  overServerLimit: 'The backup is larger than the server accepts.',
  tooLarge: `The cloud backup is larger than the limit of ${SIZE_LIMIT}.`,
  notUtf8: "The cloud backup isn't UTF-8 text. Save it as UTF-8 and try again.",
};
