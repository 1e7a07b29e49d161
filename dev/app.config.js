const appConfig = require('../app.config');

// The same app, whose pictures are one folder further up from here.
module.exports = JSON.parse(JSON.stringify(appConfig).replaceAll('"./assets/', '"../assets/'));
