import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const CONFIGURE_CALL = 'FirebaseApp.configure()';

/** The first statement of `application(_:didFinishLaunchingWithOptions:)` in Expo's template. */
const ANCHOR = 'let delegate = ReactNativeDelegate()';

export function addConfigureCall(source: string): string {
  if (source.includes(CONFIGURE_CALL)) return source;
  if (!source.includes(ANCHOR)) {
    throw new Error(`cannot add ${CONFIGURE_CALL}: AppDelegate.swift has no "${ANCHOR}"`);
  }
  return source.replace(ANCHOR, `${CONFIGURE_CALL}\n    ${ANCHOR}`);
}

/**
 * The plugin of @react-native-firebase/app adds `import FirebaseCore`, but finds no insertion point
 * for the call in a scene-based AppDelegate, and only warns.
 */
const withFirebaseConfigure: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addConfigureCall(modConfig.modResults.contents);
    return modConfig;
  });

export default withFirebaseConfigure;
