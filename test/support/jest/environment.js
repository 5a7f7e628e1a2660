import { TestEnvironment } from 'jest-environment-node';
import { register } from 'tsx/esm/api';

register();

/** Jest's Node environment, with a global that imports through Node's own loader and module cache. */
export default class SharedModuleEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.importOutsideSandbox = (specifier) => import(specifier);
  }
}
