// Loaded into a server with --require, so that no real disk has to be filled. The process has as
// many free bytes as the file FREE_BYTES_FILE says. If that says "suddenly", the disk still seems
// to have room, but every write fails.
const fs = require('node:fs');

const state = () => fs.readFileSync(process.env.FREE_BYTES_FILE, 'utf8');
const { writeSync } = fs;

fs.statfsSync = () => ({ bavail: Number(state()) || Infinity, bsize: 1 });
fs.writeSync = (file, ...rest) => {
  if (file <= 2 || state() !== 'suddenly') return writeSync(file, ...rest);
  throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
};
require('node:module').syncBuiltinESMExports();
