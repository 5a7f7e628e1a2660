/** A failure that the developer can correct. The launcher prints its message without a stack trace. */
export class LaunchError extends Error {}
