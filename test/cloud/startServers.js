import {fork} from 'child_process';
import {once} from 'events';
import fs from 'fs';
import os from 'os';
import path from 'path';

/** Starts servers.mjs on an empty temporary folder. */
export const startServers = async () => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'emberturn-dav-'));
  // oidc-provider warns about its test set-up, so show output only on a crash.
  const child = fork(path.join(__dirname, 'servers.mjs'), [root], {
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  let output = '';
  child.stderr.on('data', chunk => (output += chunk));
  const exited = once(child, 'exit');

  const nextMessage = async () => {
    const [message] = await Promise.race([
      once(child, 'message'),
      exited.then(() => Promise.reject(new Error(output))),
    ]);
    return message;
  };

  const tell = command => {
    child.send(command);
    return nextMessage();
  };

  return {
    ...(await nextMessage()),
    root,
    expireAccessTokens: () => tell('expireAccessTokens'),
    revokeAllTokens: () => tell('revokeAllTokens'),
    stop: async () => {
      child.kill();
      await exited;
      fs.rmSync(root, {recursive: true});
    },
  };
};
