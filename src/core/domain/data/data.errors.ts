/** A change that breaks a rule or a limit. Nothing was written; `message` is text for the screen. */
export class RejectedChangeError extends Error {}

/** The stored data has a `formatVersion` above the one that this build reads. */
export class NewerFormatError extends Error {}
