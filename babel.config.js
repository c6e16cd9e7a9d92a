module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    production: { plugins: ["react-native-paper/babel"] },
    // Metro understands import(); Jest's CommonJS loader does not.
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
