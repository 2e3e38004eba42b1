// Whatever the user had already percent-encoded is left as it was.
const encodeOnce = text => encodeURI(text).replace(/%25([\da-f]{2})/gi, '%$1');

/** An address as typed, made ready to send and to add a path to. */
export const toBaseUrl = address => {
  const [scheme, host, ...path] = address.split('/').filter(Boolean);
  const origin = `${scheme}//${host.replace(/:443$/, '')}`.toLowerCase();
  return [origin, ...path.map(encodeOnce)].join('/');
};
