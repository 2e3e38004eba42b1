import ServiceError from 'services/ServiceError';

const TIMEOUT_MS = 20000;

/** Runs `work(signal)`, and stops waiting even if it can't be aborted. */
export const withTimeout = work =>
  new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new ServiceError('timeout'));
      controller.abort();
    }, TIMEOUT_MS);
    work(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
