const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    reactNativeFactory = factory\n';

// The task manager holds a task until JavaScript runs, and a scene that connects later reuses the host.
const START_WITHOUT_SCENE = `
#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 2) {
      guard self.window == nil else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
    }
#endif
`;

/**
 * Under the scene life cycle, Expo starts JavaScript when a scene connects. iOS connects none when
 * it launches the app for the background task, which would then never run.
 */
module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    const { contents } = delegate.modResults;
    if (!contents.includes(ANCHOR)) throw new Error("Expo's AppDelegate.swift has changed.");
    if (!contents.includes(START_WITHOUT_SCENE))
      delegate.modResults.contents = contents.replace(ANCHOR, ANCHOR + START_WITHOUT_SCENE);
    return delegate;
  });
