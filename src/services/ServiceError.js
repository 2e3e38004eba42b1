/** A failure with a `code`, which the store words for the user. */
export default class ServiceError extends Error {
  constructor(code, cause) {
    super(code, {cause});
    this.code = code;
  }
}
