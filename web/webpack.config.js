const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');

const fromRoot = (...parts) => path.resolve(__dirname, '..', ...parts);
const library = (name) => fromRoot('node_modules', `react-native-${name}`);
const babel = (options) => ({loader: 'babel-loader', options: {babelrc: false, configFile: false, ...options}});

const rules = [
  {test: /\.m?js$/, type: 'javascript/auto', resolve: {fullySpecified: false}},
  {
    test: /\.js$/,
    include: [fromRoot('js'), fromRoot('dev'), library('circular-progress')],
    use: babel({
      presets: [
        ['module:@react-native/babel-preset', {disableImportExportTransform: true, dev: false, compact: false}],
      ],
      plugins: ['react-native-worklets/plugin'],
    }),
  },
  {
    // These need their worklets compiled, but crash under the full preset.
    test: /\.js$/,
    include: ['reanimated', 'worklets', 'gesture-handler', 'keyboard-controller'].map(library),
    use: babel({plugins: ['react-native-worklets/plugin'], parserOpts: {plugins: ['jsx']}}),
  },
  {test: /\.png$/, type: 'asset/inline'},
  {test: /\.ttf$/, type: 'asset/resource'},
];

// `--env frozen` builds once and opens no socket, so that a journey can go offline.
module.exports = ({frozen}, {mode}) => ({
  name: frozen ? 'frozen' : 'live',
  context: fromRoot(),
  entry: './dev/index.js',
  output: {path: fromRoot('build/web'), pathinfo: false},
  cache: {type: 'filesystem', cacheDirectory: fromRoot('build/webpack')},
  // The cache would otherwise know this library only by its version, which our patch does not change.
  snapshot: {unmanagedPaths: [library('circular-progress')]},
  devtool: frozen ? false : 'cheap-module-source-map',
  optimization: {
    // With the libraries in a file of their own, an edit rewrites only the app's.
    splitChunks: {cacheGroups: {libraries: {test: /node_modules/, chunks: /^main$/, name: 'libraries'}}},
    // The minifier gives two of final-form's variables one name, which crashes every form.
    minimize: false,
  },
  resolve: {alias: {'react-native$': 'react-native-web'}, extensions: ['.web.js', '.js', '.json']},
  module: {rules},
  plugins: [
    new DefinePlugin({__DEV__: mode === 'development', 'process.env.JEST_WORKER_ID': undefined}),
    new HtmlWebpackPlugin({template: 'web/index.html', favicon: 'assets/icon.svg'}),
  ],
  // Paper and the icon library try optional packages that the app does not need.
  ignoreWarnings: [/Can't resolve '(expo-font|[^']*vector-icons\/(get-image|MaterialCommunityIcons))'/],
  performance: false,
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
  watchOptions: {ignored: frozen ? '**' : '**/node_modules'},
  devServer: {
    host: '127.0.0.1',
    port: process.env.PORT || 8080,
    static: false,
    compress: false,
    hot: false,
    client: {logging: 'warn', overlay: {warnings: false, runtimeErrors: false}},
    ...(frozen && {client: false, liveReload: false, webSocketServer: false}),
    onListening({server}) {
      const address = `http://127.0.0.1:${server.address().port}/`;
      console.log(`Clausebook:       ${address}\nWith a demo lab:  ${address}?demo`);
    },
  },
});
