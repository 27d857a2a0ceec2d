// npm runs this when it makes a package of the project, by `npm pack` or from a Git URL. It also runs it after every
// install in a checkout, which needs no build, and in which alone it names no package.
import { prepare } from './prepare.js';

if (process.env.npm_package_resolved) await prepare();
