// The test renderer has no native views, so the bottom sheet cannot find its scroll view.
const IGNORED_MESSAGES: unknown[] = ["Couldn't find the scrollable node handle id!"]

let loggedMessages: unknown[][] = []

function recordMessage(...parts: unknown[]) {
  if (!IGNORED_MESSAGES.includes(parts[0])) loggedMessages.push(parts)
}

beforeEach(() => {
  loggedMessages = []
  jest.spyOn(console, 'warn').mockImplementation(recordMessage)
  jest.spyOn(console, 'error').mockImplementation(recordMessage)
})

// A warning from React or a library fails the test that caused it.
afterEach(() => {
  expect(loggedMessages).toEqual([])
})
