const release = require('@haatbaat/frontend/app.json');

// The release's own config, with its pictures found from this folder.
module.exports = JSON.parse(JSON.stringify(release).replaceAll('./assets/', '../../frontend/assets/'));
