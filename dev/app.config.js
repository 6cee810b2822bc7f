// Config plugins affect only native builds, which use the project root.
module.exports = require('../app.json').expo;
