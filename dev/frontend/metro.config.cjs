module.exports = require('@haatbaat/frontend/metroConfigFor.cjs')(__dirname);
