/** Its message is safe to send and to log: it holds no upstream URL, body or API key. */
export class FeedError extends Error {
  /** `retryTimeMs` is the earliest time at which another attempt is allowed. */
  constructor(message, { statusCode = 503, retryTimeMs } = {}) {
    super(message)
    this.statusCode = statusCode
    this.retryTimeMs = retryTimeMs
  }
}

export class UpstreamError extends FeedError {
  constructor(message, { upstreamStatus, retryTimeMs } = {}) {
    super(message, { retryTimeMs })
    this.upstreamStatus = upstreamStatus
  }
}
