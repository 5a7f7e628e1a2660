const { expo } = require('@midmak/mobile/app.json');

/** The app's configuration, with its relative paths pointed at the app's directory. */
module.exports = JSON.parse(JSON.stringify(expo), (_key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `../mobile/${value.slice(2)}` : value,
);
