export interface DemoCity {
  label: string;
  lat: number;
  lng: number;
  /** The GeoNames id. */
  placeId: string;
  timeZone: string;
  currency: string;
}

export const LISBON: DemoCity = {
  label: 'Lisbon, Portugal',
  lat: 38.7139,
  lng: -9.1394,
  placeId: '2267057',
  timeZone: 'Europe/Lisbon',
  currency: 'EUR',
};

export const BARCELONA: DemoCity = {
  label: 'Barcelona, Spain',
  lat: 41.3888,
  lng: 2.159,
  placeId: '3128760',
  timeZone: 'Europe/Madrid',
  currency: 'EUR',
};

export const BERLIN: DemoCity = {
  label: 'Berlin, Germany',
  lat: 52.5244,
  lng: 13.4105,
  placeId: '2950159',
  timeZone: 'Europe/Berlin',
  currency: 'EUR',
};

export const LONDON: DemoCity = {
  label: 'London, United Kingdom',
  lat: 51.5085,
  lng: -0.1257,
  placeId: '2643743',
  timeZone: 'Europe/London',
  currency: 'GBP',
};

export const NEW_YORK: DemoCity = {
  label: 'New York City, United States',
  lat: 40.7143,
  lng: -74.006,
  placeId: '5128581',
  timeZone: 'America/New_York',
  currency: 'USD',
};

export const TOKYO: DemoCity = {
  label: 'Tokyo, Japan',
  lat: 35.6895,
  lng: 139.6917,
  placeId: '1850147',
  timeZone: 'Asia/Tokyo',
  currency: 'JPY',
};

export const UBUD: DemoCity = {
  label: 'Ubud, Indonesia',
  lat: -8.5098,
  lng: 115.2654,
  placeId: '1622846',
  timeZone: 'Asia/Makassar',
  currency: 'IDR',
};

export const RISHIKESH: DemoCity = {
  label: 'Rishikesh, India',
  lat: 30.1078,
  lng: 78.2926,
  placeId: '1258128',
  timeZone: 'Asia/Kolkata',
  currency: 'INR',
};
