const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const DRAWABLE = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/**
 * Android draws only the outline of a notification's icon, which would turn
 * the launcher icon into a blank disc.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ image: string }>}
 */
module.exports = (config, { image }) =>
  withDangerousMod(config, [
    'android',
    async mod => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        path.join(projectRoot, image),
        path.join(platformProjectRoot, DRAWABLE),
      );
      return mod;
    },
  ]);
