import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUDE_DOCUMENTS_SWIFT = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)`;

/**
 * iOS backs up the Documents directory, which holds the database with buyers' names and addresses.
 * Neither expo-sqlite nor expo-file-system can exclude it. Prebuild fails if the anchor line is missing.
 */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'midmak-backup-exclusion',
      src: appDelegateConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });

export default withBackupExclusion;
