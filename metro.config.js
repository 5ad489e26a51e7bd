const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // The person detector is a TFLite model with the extension `.data`.
    assetExts: [...defaultConfig.resolver.assetExts, 'tflite', 'data'],
    blockList: [/[/\\]tools[/\\](node_modules|[^/\\]+[/\\]output)[/\\]/],
  },
});
