// Lets a Node command import the app's modules: node -r ./dev/commands/Register.js Command.js
const path = require('node:path');

process.env.BABEL_CACHE_PATH = path.resolve(__dirname, '../../build/babel-register.json');
require('@babel/register')({...require('../babel.node'), ignore: [/node_modules/]});
