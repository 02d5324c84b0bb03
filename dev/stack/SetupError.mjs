/** A failure whose message tells a developer all that they need, without a stack trace. */
export class SetupError extends Error {}
