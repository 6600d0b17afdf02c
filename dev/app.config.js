const createReleaseConfig = require("../app.config");

// The web platform serves the screenshots.
module.exports = (context) => ({
  ...createReleaseConfig(context),
  platforms: ["ios", "android", "web"],
});
