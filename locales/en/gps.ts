export const gps = {
  get: 'Get GPS',
  locating: 'Locating…',
  accuracy: 'Accurate to about {{distance}}',
  denied: 'Location off — enter coordinates manually.',
  noSignal: 'No GPS signal. Try again under open sky, or enter coordinates manually.',
  openSettings: 'Open location settings',
} as const;
