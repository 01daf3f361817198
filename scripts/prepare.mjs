// npm runs this to pack, to install from git, and after `npm ci` in a checkout. Only the last needs no build.
import path from 'node:path';
import { root, run } from './shell.mjs';

const { INIT_CWD = '', npm_command: command, npm_config_global: isGlobal } = process.env;
const typedInCheckout = !path.relative(root, INIT_CWD).startsWith('..');
if (['pack', 'publish'].includes(command) || isGlobal || !typedInCheckout)
  run('node scripts/ensure.mjs server web');
