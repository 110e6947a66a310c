const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const METHODS = `  override fun onNewIntent(intent: android.content.Intent) {
    retypeSharedTextFile(intent)
    super.onNewIntent(intent)
  }

  private fun retypeSharedTextFile(intent: android.content.Intent) {
    val isShare = intent.action == android.content.Intent.ACTION_SEND
    val hasFile = intent.hasExtra(android.content.Intent.EXTRA_STREAM)
    if (isShare && hasFile && intent.type == "text/plain") intent.type = "text/*"
  }`;

const INSERTIONS = [
  { tag: 'shared-text-methods', anchor: /override fun onCreate\(/, newSrc: METHODS },
  {
    tag: 'shared-text-launch',
    anchor: /super\.onCreate\(/,
    newSrc: '    retypeSharedTextFile(intent)',
  },
];

/** Throws if the Kotlin `source` of MainActivity lacks an anchor. */
function addIntentRetyping(source) {
  return INSERTIONS.reduce(
    (src, insertion) =>
      CodeGenerator.mergeContents({ ...insertion, src, offset: 0, comment: '//' }).contents,
    source,
  );
}

/**
 * expo-sharing reads only EXTRA_TEXT from a SEND intent of type text/plain, and so drops a shared
 * .txt file. For any other type it reads EXTRA_STREAM, so MainActivity changes the type first.
 */
module.exports = function withSharedTextFiles(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = addIntentRetyping(modConfig.modResults.contents);
    return modConfig;
  });
};
