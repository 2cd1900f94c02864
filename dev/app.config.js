// Extends the app's configuration with the browser preview.

const { expo } = require('../app.json');

module.exports = { ...expo, plugins: [], platforms: [...expo.platforms, 'web'] };
