const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Metro watches only the project directory by default, which excludes src/.
config.watchFolders = [path.resolve(__dirname, '..')]

module.exports = config
