// Node needs an import attribute to import() JSON, and Metro rejects one. Both can import() this.
exports.zipRows = require('./zipTable.json').rows;
