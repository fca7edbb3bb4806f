// Node runs the app's syntax as it is, so tests and commands translate only modules and JSX.
module.exports = {
  babelrc: false,
  configFile: false,
  plugins: ['@babel/plugin-transform-modules-commonjs', ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}]],
};
