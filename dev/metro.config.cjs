const { createMetroConfig } = require('@midmak/mobile/scripts/createMetroConfig');

module.exports = createMetroConfig(__dirname);
