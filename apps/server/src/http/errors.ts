/** An error that the API reports as `{ error: { code, message } }` with `status`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string
  ) {
    super(message);
  }
}

export class BadRequestError extends ApiError {
  constructor(code: string, message: string) {
    super(400, code, message);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(message: string) {
    super(401, 'unauthorized', message);
  }
}

/** Reports a missing resource and a forbidden one alike. `resource` is in snake_case. */
export class NotFoundError extends ApiError {
  constructor(resource: string, id: string) {
    super(404, `${resource}_not_found`, `${resource} ${id} was not found`);
  }
}

export class ConflictError extends ApiError {
  constructor(code: string, message: string) {
    super(409, code, message);
  }
}
