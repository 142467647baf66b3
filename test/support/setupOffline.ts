// Every test runs as in airplane mode, and fails if the app so much as tries the network.
const callNetworkApi = jest.fn(() => {
  throw new Error('Network request failed')
})

Object.assign(globalThis, {
  fetch: callNetworkApi,
  XMLHttpRequest: callNetworkApi,
  WebSocket: callNetworkApi,
})

afterEach(() => {
  expect(callNetworkApi).not.toHaveBeenCalled()
})
