import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'wellused-prebuild-'))
const readProjectFile = (filePath: string) =>
  fs.readFileSync(path.join(projectDirectory, filePath), 'utf8')

function readLibraryManifests(): string[] {
  const { packages } = JSON.parse(fs.readFileSync('package-lock.json', 'utf8'))
  return Object.keys(packages)
    .flatMap((directory) =>
      ['android', 'ReactAndroid'].map((name) =>
        path.join(directory, name, 'src/main/AndroidManifest.xml'),
      ),
    )
    .filter(fs.existsSync)
    .map((filePath) => fs.readFileSync(filePath, 'utf8'))
}

// Prebuild applies the config and its plugins to Expo's template. It needs no SDK and no network.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(name, path.join(projectDirectory, name), { recursive: true })
  }
  fs.symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  )
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  })
})

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }))

it('removes from an Android release every permission that the app or a library declares', () => {
  const appManifests = ['main', 'release'].map((variant) =>
    readProjectFile(`android/app/src/${variant}/AndroidManifest.xml`),
  )
  const elements = [
    ...[...appManifests, ...readLibraryManifests()].join('').matchAll(PERMISSION_PATTERN),
  ]

  const declaredNames = new Set(elements.map(([, name]) => name))
  const removedNames = new Set(
    elements.filter(([element]) => element.includes('tools:node="remove"')).map(([, name]) => name),
  )

  expect(declaredNames).toContain('android.permission.INTERNET')
  expect(removedNames).toEqual(declaredNames)
})

it('scans the manifests of the libraries', () => {
  expect(readLibraryManifests().join('')).toContain('android.permission.VIBRATE')
})

it('declares no usage description on iOS', () => {
  expect(readProjectFile('ios/Wellused/Info.plist')).not.toContain('UsageDescription')
})

it('disables the cloud backup on Android', () => {
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:allowBackup="false"',
  )
})

it('raises the size of the Android database', () => {
  expect(readProjectFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64')
})
