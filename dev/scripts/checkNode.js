// Runs before `npm run dev` and imports no package, because it reports that packages are missing.
const fs = require('fs');
const {engines} = require('../../package.json');

const minVersion = engines.node.replace('>=', '');
const {node: version} = process.versions;

if (version.localeCompare(minVersion, 'en', {numeric: true}) < 0) {
  console.error(
    `Node.js ${minVersion} or later is required; found ${version}.`,
  );
  process.exit(1);
}
if (!fs.existsSync('node_modules/.bin/tsx')) {
  console.error("The app's packages are missing. Run `npm ci`.");
  process.exit(1);
}
