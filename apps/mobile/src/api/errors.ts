/** Reads one property of a value whose shape is unknown, such as a caught error. */
function getProperty(value: unknown, propertyName: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, propertyName) : undefined;
}

/** The `error` in the result of a query's `refetch`, or undefined after a success. */
export function getRefetchError(result: unknown): unknown {
  return getProperty(result, 'error');
}

/** The HTTP status of a failed request, or undefined when no response arrived. */
export function getErrorStatus(error: unknown): number | undefined {
  // RTK Query moves the status to `originalStatus` when the body is not JSON.
  const status = getProperty(error, 'originalStatus') ?? getProperty(error, 'status');
  return typeof status === 'number' ? status : undefined;
}

/** The `error.code` in the body of a failed request. */
export function getErrorCode(error: unknown): string | undefined {
  const code = getProperty(getProperty(getProperty(error, 'data'), 'error'), 'code');
  return typeof code === 'string' ? code : undefined;
}

/** True when the request did not reach the API: no network, a timeout, or a gateway error. */
export function isConnectionError(error: unknown): boolean {
  const status = getErrorStatus(error) ?? getProperty(error, 'status');
  const isGatewayStatus = status === 502 || status === 503 || status === 504;
  if (isGatewayStatus) return getErrorCode(error) === undefined;
  return status === 'FETCH_ERROR' || status === 'TIMEOUT_ERROR';
}

/** True when the resource was deleted or the user may not read it. */
export function isGoneError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === 404 || status === 410;
}
