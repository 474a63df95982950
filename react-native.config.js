// Mapbox's SDK asks for location permissions and reports to Mapbox, so only a build that is given a token links it.
module.exports = {
  dependencies: process.env.MAPBOX_TOKEN
    ? {}
    : { '@rnmapbox/maps': { platforms: { android: null, ios: null } } },
};
