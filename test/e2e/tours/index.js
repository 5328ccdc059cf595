/**
 * A tour walks through related states of the app and calls `visit(stateName)`
 * in each. The screenshots and the accessibility checks share them.
 */
module.exports = {
  ...require('./homeTours'),
  ...require('./scanTours'),
  ...require('./resultsTours'),
  ...require('./deletionTours'),
  ...require('./premiumTours'),
};
