// babel-preset-expo adds the Reanimated worklets plugin when the package is installed.
module.exports = { presets: ["babel-preset-expo"] };
