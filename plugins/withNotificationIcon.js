const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

// Notifee has no Expo plugin, and Android takes a notification's icon only from a drawable.
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const drawableDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await mkdir(drawableDirectory, { recursive: true });
      await copyFile(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(drawableDirectory, 'notification_icon.png'),
      );
      return modConfig;
    },
  ]);
};
