module.exports = require('../../dev/buildServer').buildServer;
