export const SEASIDE_CLASS = {
  title: 'Seaside Morning Vinyasa',
  categoryName: 'Vinyasa',
  description:
    'Start the weekend with a steady, breath-led flow on the sand, ending with a long rest to the sound of the waves. All levels welcome.',
  startsAt: '2027-06-12T06:00:00Z',
  timeZone: 'Europe/Madrid',
  durationMin: 75,
  capacity: 12,
  priceMinor: 1800,
  address: 'Platja del Bogatell, Passeig Marítim 80, Barcelona',
  placeId: '3128760',
  lat: 41.3942,
  lng: 2.2068,
};
