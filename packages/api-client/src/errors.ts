import type { ErrorBody } from '@liftbar/types';

/** Our own API answered, and said no. */
export class ApiError extends Error {
  readonly field?: string;

  constructor(
    readonly status: number,
    error: ErrorBody['error']
  ) {
    super(error.reason ?? error.message);
    this.field = error.field;
  }
}

/** No answer in time, or one from something else, such as a captive portal. */
export class NoConnectionError extends Error {
  constructor(options?: ErrorOptions) {
    super('The API gave no answer', options);
  }
}
