/** Settles as `promise` does, or rejects after `timeoutMs`. */
export function withTimeout(promise, timeoutMs, operationName) {
  let timerId;
  const timeout = new Promise((_resolve, reject) => {
    timerId = setTimeout(
      () =>
        reject(new Error(`${operationName} exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}
