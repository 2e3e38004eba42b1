const failure = code => Object.assign(new Error(code), {code});

/** A CloudStore that keeps its files in memory and can be told to fail. */
export default class FakeCloudStore {
  /** Each file's text, by name. */
  files = new Map();

  isOnline = true;
  isSignedIn = false;
  nextFailure = null;
  listeners = new Set();

  /** A network service that follows `setOnline`. */
  network = {
    subscribe: listener => {
      this.listeners.add(listener);
      listener(this.isOnline);
      return () => {
        this.listeners.delete(listener);
      };
    },
  };

  /**
   * Makes the next connect, upload or download fail.
   * @param {'denied'|'timeout'|'unauthorized'|'full'} code As on a real server,
   *   'full' waits for an upload.
   */
  failWith(code) {
    this.nextFailure = code;
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }

  async connect() {
    if (this.nextFailure === 'denied') {
      this.nextFailure = null;
      return null;
    }
    this.reachServer();
    this.isSignedIn = true;
    return 'fake-token-ref';
  }

  async hasToken() {
    return this.isSignedIn;
  }

  async upload(name, json) {
    this.reachFolder({isWrite: true});
    this.files.set(name, json);
  }

  async download(name) {
    this.reachFolder();
    return this.files.get(name) ?? null;
  }

  async disconnect() {
    this.isSignedIn = false;
  }

  reachServer({isWrite = false} = {}) {
    if (!this.isOnline) {
      throw failure('offline');
    }
    const code = this.nextFailure;
    if (code && (isWrite || code !== 'full')) {
      this.nextFailure = null;
      throw failure(code);
    }
  }

  reachFolder(options) {
    this.reachServer(options);
    if (!this.isSignedIn) {
      throw failure('unauthorized');
    }
  }
}
