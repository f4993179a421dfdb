/** Work by others that Mendshift ships. No license means the public domain. */
export const credits = [
  {
    use: 'places',
    name: 'GeoNames',
    license: 'CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    use: 'zones',
    name: '© OpenStreetMap contributors',
    license: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    use: 'borders',
    name: 'U.S. Census Bureau',
    license: null,
    url: 'https://www.census.gov',
  },
  {
    use: 'lakes',
    name: 'Natural Earth',
    license: null,
    url: 'https://www.naturalearthdata.com',
  },
  {
    use: 'photos',
    name: 'libheif',
    license: 'LGPL-3.0',
    url: 'https://github.com/strukturag/libheif',
  },
  {
    use: 'type',
    name: 'Roboto',
    license: 'OFL 1.1',
    url: 'https://fonts.google.com/specimen/Roboto',
  },
  {
    use: 'icons',
    name: 'Feather',
    license: 'MIT',
    url: 'https://feathericons.com',
  },
] as const;
