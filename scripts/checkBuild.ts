import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { z } from 'zod'

const OUTPUT_DIRECTORY = 'dist'
const MAX_MEGABYTES = { android: 8.2, ios: 7.1 }
const DEV_SOURCE_PATTERN = /^\/?(dev|test|benchmarks|node_modules\/react-native-web)\//

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
})
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformFilesSchema, ios: platformFilesSchema }),
})
const sourceMapSchema = z.object({ sources: z.array(z.string()) })

function readJson(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'))
}

function checkPlatform(platform: keyof typeof MAX_MEGABYTES): void {
  const { bundle, assets } = metadataSchema.parse(readJson('metadata.json')).fileMetadata[platform]

  const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`))
  if (!sources.includes('/index.tsx')) {
    throw new Error(`The ${platform} source map does not list /index.tsx`)
  }
  const devSource = sources.find((source) => DEV_SOURCE_PATTERN.test(source))
  if (devSource) throw new Error(`The ${platform} bundle contains ${devSource}`)

  const fileNames = new Set([bundle, ...assets.map((asset) => asset.path)])
  const byteCount = [...fileNames].reduce(
    (total, name) => total + statSync(path.join(OUTPUT_DIRECTORY, name)).size,
    0,
  )
  const megabytes = byteCount / 1_000_000
  const sizeText = `${platform}: ${megabytes.toFixed(2)} MB of bytecode and assets, limit ${MAX_MEGABYTES[platform]} MB`
  if (megabytes > MAX_MEGABYTES[platform]) throw new Error(sizeText)
  console.log(sizeText)
}

checkPlatform('android')
checkPlatform('ios')
