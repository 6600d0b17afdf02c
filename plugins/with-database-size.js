const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";

/** Raises AsyncStorage's Android database from its 6 MB default to `megabytes`. */
module.exports = function withDatabaseSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((property) => property.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: String(megabytes) },
    ];
    return gradleConfig;
  });
};
