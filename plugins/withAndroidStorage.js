const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

// AsyncStorage's default limit of 6 MB is below the size of a large ledger.
const DATABASE_SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '128' };

// AsyncStorage is in the database domain. Naming it leaves out the secure store, whose keys cannot be restored.
const BACKUP_RULE = '<include domain="database" path="." />';

const XML_RESOURCES = {
  backup_rules: `<full-backup-content>${BACKUP_RULE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${BACKUP_RULE}</cloud-backup>
  <device-transfer>${BACKUP_RULE}</device-transfer>
</data-extraction-rules>`,
};

function setDatabaseSize(config) {
  config.modResults = [
    ...config.modResults.filter(({ key }) => key !== DATABASE_SIZE_PROPERTY.key),
    DATABASE_SIZE_PROPERTY,
  ];
  return config;
}

function referenceBackupRules(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return config;
}

async function writeBackupRules(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(outputDirectory, { recursive: true });
  for (const [resourceName, xml] of Object.entries(XML_RESOURCES)) {
    await writeFile(path.join(outputDirectory, `${resourceName}.xml`), xml);
  }
  return config;
}

/** Makes room for the data that exists only on the phone, and includes it in Android's backup. */
module.exports = function withAndroidStorage(config) {
  return withPlugins(config, [
    [withGradleProperties, setDatabaseSize],
    [withAndroidManifest, referenceBackupRules],
    [withDangerousMod, ['android', writeBackupRules]],
  ]);
};
