const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '  // Linking API\n';

const override = (scheme) => `  // Opens a quick action's screen as a link
  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    guard let href = shortcutItem.userInfo?["href"] as? String, let url = URL(string: "${scheme}://" + href) else {
      return completionHandler(false)
    }
    completionHandler(self.application(application, open: url, options: [:]))
  }

`;

/**
 * With scenes, the quick action that starts an iPhone app comes as an event before any JavaScript listens, and
 * expo-quick-actions loses it. A link is kept for the router, so the app's delegate makes the action one.
 */
module.exports = (config) =>
  withAppDelegate(config, (ios) => {
    const { contents } = ios.modResults;
    const added = override(config.scheme);
    if (!contents.includes(ANCHOR)) throw new Error('withQuickActionLinks needs the AppDelegate of Expo SDK 57.');
    if (!contents.includes(added)) ios.modResults.contents = contents.replace(ANCHOR, added + ANCHOR);
    return ios;
  });
