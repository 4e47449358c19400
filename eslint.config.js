module.exports = require('@liftbar/config/eslint.config');
