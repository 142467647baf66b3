/** The outcome of an operation that can fail on user input. `error` is text for the screen. */
export type Result<Data> = { success: true; data: Data } | { success: false; error: string }
