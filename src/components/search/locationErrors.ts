export const TEXT_BY_LOCATION_ERROR = {
  denied: { title: 'Location is off', advice: 'Allow location to see classes around you.' },
  failed: { title: 'We couldn’t find you', advice: 'Check that location is on for this phone.' },
};
