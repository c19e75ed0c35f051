module.exports = {
  presets: ["babel-preset-expo"],
  plugins: ["@lingui/babel-plugin-lingui-macro"],
};
