const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * expo-alternate-app-icons adds an alpha channel to its iOS icons, which App
 * Store icons may not have. This puts the originals back. Mods run in reverse
 * order, so it has to be listed before that plugin.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config => {
  const [, icons] = config.plugins.find(
    plugin => plugin[0] === 'expo-alternate-app-icons',
  );
  return withDangerousMod(config, [
    'ios',
    async mod => {
      const { projectRoot, platformProjectRoot, projectName } = mod.modRequest;
      const sets = path.join(
        platformProjectRoot,
        projectName,
        'Images.xcassets',
      );
      for (const { name, ios } of icons) {
        await cp(
          path.join(projectRoot, ios),
          path.join(sets, `${name}.appiconset`, path.basename(ios)),
        );
      }
      return mod;
    },
  ]);
};
