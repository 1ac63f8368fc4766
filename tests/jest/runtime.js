// Jest's runtime, able to forget the app's own modules while React and the libraries stay loaded.
// That is what a new process amounts to, at a fraction of the cost of `jest.resetModules()`.
const { relative } = require('node:path');
const Runtime = require('jest-runtime').default;

const APP_MODULE = /^(index\.ts$|(app|components|constants|contexts|hooks|lib)[\\/])/;

module.exports = class extends Runtime {
  constructor(config, environment, ...rest) {
    super(config, environment, ...rest);
    environment.global.host.forgetAppModules = () => {
      for (const path of this._moduleRegistry.keys()) {
        if (APP_MODULE.test(relative(config.rootDir, path))) this._moduleRegistry.delete(path);
      }
    };
  }
};
