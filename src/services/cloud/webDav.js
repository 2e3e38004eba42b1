/* global Response, TextEncoder */
import ServiceError from 'services/ServiceError';
import {toBaseUrl} from './address';

const FAILURES = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'noFolder',
  408: 'busy',
  409: 'noFolder',
  413: 'overServerLimit',
  423: 'busy',
  429: 'busy',
  507: 'full',
};

const checkStatus = ({ok, status}) => {
  if (!ok) {
    const otherwise = status >= 500 ? 'busy' : 'rejected';
    throw new ServiceError(FAILURES[status] ?? otherwise);
  }
};

const send = async ({server, accessToken}, name, {headers, ...options}) => {
  const url = `${toBaseUrl(server.folderUrl)}/${encodeURIComponent(name)}`;
  const response = await fetch(url, {
    ...options,
    headers: {...headers, Authorization: `Bearer ${accessToken}`},
    credentials: 'omit',
  }).catch(error => {
    throw new ServiceError('unreachable', error);
  });
  // The phone always follows a redirect, and may drop the token or turn a PUT
  // into a GET on the way. Neither a 401 nor a 200 means anything after that.
  if (response.url !== url) {
    throw new ServiceError('redirected');
  }
  return response;
};

const byteLength = text => new TextEncoder().encode(text).length;

const readText = async (response, maxBytes) => {
  // A blob stays outside JavaScript's memory until it is read.
  const blob = await response.blob();
  if (blob.size > maxBytes) {
    throw new ServiceError('tooLarge');
  }
  const text = await new Response(blob).text();
  // For a byte that isn't UTF-8, iOS gives no text at all, and Android silently
  // gives a replacement character, which is three bytes long.
  if (typeof text !== 'string' || byteLength(text) > blob.size) {
    throw new ServiceError('notUtf8');
  }
  return text;
};

export const putFile = async (session, name, json, {signal}) => {
  const response = await send(session, name, {
    method: 'PUT',
    headers: {'Content-Type': 'application/json; charset=utf-8'},
    body: json,
    signal,
  });
  checkStatus(response);
};

/** Gives the file's text, or null when there is no such file. */
export const getFile = async (session, name, {maxBytes, signal}) => {
  const response = await send(session, name, {
    // The `cache` option would only add a query to the address.
    headers: {'Cache-Control': 'no-cache, no-store'},
    signal,
  });
  if (response.status === 404) {
    return null;
  }
  checkStatus(response);
  return readText(response, maxBytes);
};
