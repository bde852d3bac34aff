// Only a phone's UI thread needs each worklet's source as a string. The preset passes no options
// to its own copy of this plugin, so the web build replaces that copy.
const WEB_WORKLETS_PLUGIN = ["react-native-worklets/plugin", { omitNativeOnlyData: true }];

module.exports = function createBabelConfig(api) {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [["babel-preset-expo", { reanimated: !isWeb }]],
    plugins: [
      ["react-native-unistyles/plugin", { root: "src" }],
      ...(isWeb ? [WEB_WORKLETS_PLUGIN] : []),
    ],
  };
};
