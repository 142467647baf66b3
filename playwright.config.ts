import { existsSync } from 'node:fs'
import path from 'node:path'
import { defineConfig } from '@playwright/test'

const PORT = 8317

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (executablePath === undefined) {
    throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set')
  }
  return executablePath
}

export default defineConfig({
  fullyParallel: true,
  timeout: 60_000,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `npx sirv dev/dist --single --quiet --port ${PORT}`, port: PORT },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'benchmark', testDir: 'benchmarks/preview', workers: 1, timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: 'scripts',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
})
