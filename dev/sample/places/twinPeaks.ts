import type {SamplePlace} from '../types';

export const TWIN_PEAKS_PLACES: SamplePlace[] = [
  {
    en: {
      title: 'Sutro Tower',
      description: 'Television and radio tower',
      extract:
        "Sutro Tower is a three-legged, red-and-white broadcasting tower, 298 metres tall, completed in 1973. It was built to bring clear television signals to the city's hilly neighborhoods. On summer days its three antennas often rise alone above the fog.",
    },
    es: {
      title: 'Torre Sutro',
      description: 'Torre de radio y televisión',
      extract:
        'La Torre Sutro es una torre de comunicaciones roja y blanca de 298 metros, terminada en 1973. En verano suele asomar por encima de la niebla.',
    },
    position: {lat: 37.75526, lon: -122.45285},
    languageCount: 16,
    illustration: ['sutroTower', 'dusk'],
  },
  {
    en: {
      title: 'Twin Peaks (San Francisco)',
      description: 'Pair of hills in San Francisco',
      extract:
        'Twin Peaks are two hills about 280 metres high near the geographic centre of San Francisco. The overlook at Christmas Tree Point has a view straight down Market Street to the bay. Their grassland is a habitat of the endangered Mission blue butterfly.',
    },
    es: {
      title: 'Twin Peaks (San Francisco)',
      description: 'Dos colinas de San Francisco',
      extract:
        'Twin Peaks son dos colinas de unos 280 metros cerca del centro geográfico de San Francisco, con vistas a toda la ciudad.',
    },
    position: {lat: 37.75464, lon: -122.44648},
    type: 'mountain',
    languageCount: 21,
    illustration: ['twinPeaks', 'morning'],
  },
  {
    en: {
      title: 'Mount Sutro',
      description: 'Forested hill in San Francisco',
      extract:
        'Mount Sutro is a hill covered by a eucalyptus forest that Adolph Sutro planted in the late 19th century. Summer fog keeps its trails damp and green.',
    },
    position: {lat: 37.75826, lon: -122.45719},
    type: 'mountain',
    languageCount: 6,
    illustration: ['woodedHill', 'fog'],
  },
  {
    en: {
      title: 'Tank Hill',
      description: 'Rocky viewpoint above Cole Valley',
      extract:
        'Tank Hill is named for a water tank that stood on it from 1894 until the 1950s. Its rocky top has views from the Golden Gate Bridge to downtown.',
    },
    position: {lat: 37.76012, lon: -122.44762},
    type: 'mountain',
    languageCount: 2,
    illustration: ['redRocks', 'sunset'],
  },
  {
    en: {
      title: 'Mount Olympus (San Francisco)',
      description: 'Hill in Ashbury Heights',
      extract:
        'Mount Olympus is a small hill once thought to be the centre of the city. Adolph Sutro placed a statue, the Triumph of Light, on it in 1887; only the pedestal remains.',
    },
    position: {lat: 37.76332, lon: -122.44554},
    type: 'mountain',
    languageCount: 2,
    illustration: ['statue', 'dusk'],
  },
  {
    en: {
      title: 'University of California, San Francisco',
      description: 'Public health sciences university',
      extract:
        'The University of California, San Francisco is devoted entirely to the health sciences. It traces its origin to Toland Medical College, founded in 1864, and has had a campus at Parnassus Heights since the 1890s.',
    },
    es: {
      title: 'Universidad de California en San Francisco',
      description: 'Universidad pública de ciencias de la salud',
      extract:
        'La Universidad de California en San Francisco se dedica por completo a las ciencias de la salud. Sus orígenes se remontan a 1864.',
    },
    position: {lat: 37.76263, lon: -122.45852},
    type: 'edu',
    languageCount: 45,
    illustration: ['microscope', 'mint'],
  },
  {
    en: {
      title:
        'University of California, San Francisco Helen Diller Medical Center at Parnassus Heights',
      description:
        'Teaching hospital on the northern slope of Mount Sutro in San Francisco, California',
      extract:
        'The medical center at Parnassus Heights is a teaching and research hospital of the University of California, San Francisco. It includes the Moffitt and Long hospitals.',
    },
    position: {lat: 37.76307, lon: -122.4574},
    languageCount: 4,
    illustration: ['microscope', 'rose'],
  },
  {
    en: {
      title: 'Laguna Honda Reservoir',
      description: 'Reservoir in San Francisco',
    },
    position: {lat: 37.7538, lon: -122.4634},
    type: 'waterbody',
    languageCount: 1,
  },
  {
    es: {
      title: 'Parque Grattan',
      description: 'Parque de barrio en Cole Valley',
      extract:
        'El parque Grattan es un parque de barrio con juegos infantiles, un campo de deportes y pistas de tenis.',
    },
    position: {lat: 37.7626, lon: -122.4515},
    languageCount: 0,
    illustration: ['kite', 'rose'],
  },
  {
    es: {
      title: 'Escalera de la calle Saturn',
      description: 'Escalera pública de San Francisco',
      extract:
        'La escalera de la calle Saturn baja entre jardines hasta la calle Ord.',
    },
    position: {lat: 37.7628, lon: -122.4412},
    languageCount: 0,
  },
];
