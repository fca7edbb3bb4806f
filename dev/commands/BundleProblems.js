const packageOf = (source) => /^node_modules\/((?:@[^/]+\/)?[^/]+)\//.exec(source)?.[1];

/** What makes a release bundle unfit for a phone. `sources` are its files from the root; `assets` lie beside it. */
function bundleProblems({sources, assets = [], linked, hasNativeCode}) {
  const strays = sources.filter((source) => /^(dev|test|web)\//.test(source));
  const packages = [...new Set(sources.map(packageOf).filter(Boolean))];
  const unlinked = packages.filter((name) => name !== 'react-native' && hasNativeCode(name) && !linked.includes(name));
  const fonts = assets.filter((asset) => asset.endsWith('.ttf'));
  return [
    ...fonts.map((font) => `${font} would ship twice, since the native projects hold the fonts`),
    ...strays.map((source) => `${source} is development code, but the release bundle holds it`),
    ...unlinked.map((name) => `${name} has native code that is not linked; name it under "dependencies"`),
  ];
}

module.exports = {bundleProblems};
