const path = require('path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const {API_PORT = 8000, PREVIEW_PORT = 8141, NODE_ENV} = process.env;
const isDevelopment = NODE_ENV !== 'production';
const projectRoot = path.resolve(__dirname, '../..');
const transpiledPackages = [
  '@gorhom/bottom-sheet',
  'react-native-css-interop',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-toast-message',
  'react-native-worklets',
];
const transpiledPaths = [
  'App.tsx',
  'dev',
  'src',
  'translations',
  ...transpiledPackages.map(name => `node_modules/${name}`),
];

module.exports = {
  mode: isDevelopment ? 'development' : 'production',
  optimization: {minimize: false},
  performance: false,
  context: projectRoot,
  devtool: false,
  entry: './dev/preview/index.tsx',
  output: {path: path.join(projectRoot, 'build/preview'), clean: true},
  cache: {type: 'filesystem', buildDependencies: {config: [__filename]}},
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
  },
  module: {
    rules: [
      {
        test: /\.m?js$/,
        type: 'javascript/auto',
        resolve: {fullySpecified: false},
      },
      {test: /\.png$/, type: 'asset/resource'},
      {
        test: /\.[jt]sx?$/,
        include: transpiledPaths.map(relativePath =>
          path.join(projectRoot, relativePath),
        ),
        loader: 'babel-loader',
        options: {
          cacheDirectory: true,
          configFile: false,
          babelrc: false,
          sourceType: 'unambiguous',
          presets: [
            [
              'module:@react-native/babel-preset',
              {disableImportExportTransform: true},
            ],
            'nativewind/babel',
          ],
        },
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {postcssOptions: {plugins: ['tailwindcss']}},
          },
        ],
      },
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: './dev/preview/index.html'}),
    new webpack.DefinePlugin({__DEV__: isDevelopment}),
  ],
  devServer: {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    static: false,
    compress: false,
    client: {overlay: {warnings: false}},
    proxy: [
      {
        context: ['/api'],
        target: `http://127.0.0.1:${API_PORT}`,
        pathRewrite: {'^/api': ''},
        ws: true,
      },
    ],
  },
};
