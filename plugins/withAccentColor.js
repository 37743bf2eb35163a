const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (config) => ({
    ...config,
    modResults: AndroidConfig.Colors.assignColorValue(config.modResults, {
      name: COLOR_NAME,
      value,
    }),
  });
}

function addThemeColor(config) {
  return {
    ...config,
    modResults: AndroidConfig.Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  };
}

// Android draws its date and time dialogs, the caret and selection handles in teal by default.
module.exports = function withAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addThemeColor],
  ]);
};
