import type {SamplePlace} from '../types';

export const HAIGHT_PLACES: SamplePlace[] = [
  {
    en: {
      title: 'San Francisco',
      description: 'City in California, United States',
      extract:
        'San Francisco is a city in Northern California, at the tip of a peninsula between the Pacific Ocean and San Francisco Bay. Founded by Spanish colonists in 1776, it boomed in the Gold Rush and was rebuilt after the earthquake and fire of 1906. It is known for its steep hills, summer fog, cable cars and Victorian houses.',
    },
    es: {
      title: 'San Francisco (California)',
      description: 'Ciudad de California, Estados Unidos',
      extract:
        'San Francisco es una ciudad del norte de California, situada entre el océano Pacífico y la bahía de San Francisco. Fundada por colonos españoles en 1776, es famosa por sus colinas, su niebla y sus tranvías de cable.',
    },
    position: {lat: 37.7655, lon: -122.4445},
    type: 'city',
    languageCount: 210,
    illustration: ['cableCar', 'sunset'],
  },
  {
    en: {
      title: 'Haight-Ashbury',
      description: 'Neighborhood and birthplace of hippie culture',
      extract:
        'Haight-Ashbury is a neighborhood named for the crossing of Haight and Ashbury Streets. In the 1960s its large, cheap Victorian houses drew musicians and students, and it became the centre of the hippie movement. Haight Street is now lined with vintage clothing shops, record stores and murals.',
    },
    es: {
      title: 'Haight-Ashbury',
      description: 'Barrio de San Francisco',
      extract:
        'Haight-Ashbury es un barrio que toma su nombre del cruce de las calles Haight y Ashbury. En los años sesenta fue el centro del movimiento hippie.',
    },
    position: {lat: 37.77005, lon: -122.44702},
    languageCount: 27,
    illustration: ['streetSign', 'rose'],
  },
  {
    en: {
      title: 'Summer of Love',
      description: '1967 social phenomenon in San Francisco',
      extract:
        'The Summer of Love took place in 1967, when tens of thousands of young people converged on Haight-Ashbury. Its music, fashion and opposition to the Vietnam War brought the counterculture to worldwide attention.',
    },
    es: {
      title: 'Verano del Amor',
      description: 'Fenómeno social de 1967',
      extract:
        'El Verano del Amor tuvo lugar en 1967, cuando decenas de miles de jóvenes se reunieron en Haight-Ashbury.',
    },
    position: {lat: 37.77005, lon: -122.44702},
    type: 'event',
    languageCount: 25,
    illustration: ['camperVan', 'golden'],
  },
  {
    en: {
      title: 'Doolan-Larson Building',
      description: 'Historic building at Haight and Ashbury',
      extract:
        'The Doolan-Larson Building stands on the corner of Haight and Ashbury Streets. Built as a house in 1903, it was raised a few years later to make room for shops underneath.',
    },
    position: {lat: 37.77005, lon: -122.44702},
    languageCount: 1,
    illustration: ['victorianHouse', 'mint'],
  },
  {
    en: {
      title: 'Grateful Dead House',
      description: 'Victorian house at 710 Ashbury Street',
      extract:
        'The Victorian house at 710 Ashbury Street was the communal home of the Grateful Dead from 1966 to 1968. It is a private residence.',
    },
    position: {lat: 37.7687, lon: -122.4467},
    languageCount: 3,
    illustration: ['guitar', 'dusk'],
  },
  {
    en: {
      title: 'Amoeba Music',
      description: 'Independent record store',
      extract:
        'Amoeba Music is an independent record store founded in Berkeley in 1990. Its Haight Street branch opened in 1997 in a former bowling alley, and hosts free concerts among the racks.',
    },
    position: {lat: 37.7691, lon: -122.4527},
    languageCount: 8,
    illustration: ['record', 'mint'],
  },
  {
    en: {
      title: 'The Booksmith',
      description: 'Independent bookshop on Haight Street',
      extract:
        'The Booksmith is an independent bookshop founded in 1976, known for its readings by visiting authors.',
    },
    position: {lat: 37.76984, lon: -122.44939},
    languageCount: 1,
    illustration: ['books', 'golden'],
  },
  {
    en: {
      title: 'Bound Together',
      description: 'Anarchist bookshop on Haight Street',
      extract:
        'Bound Together is an anarchist bookshop run by a collective of volunteers since 1976.',
    },
    position: {lat: 37.77019, lon: -122.44475},
    languageCount: 2,
  },
  {
    en: {
      title: 'Haight Ashbury Free Clinics',
      description: 'Free health clinic founded in 1967',
      extract:
        'The Haight Ashbury Free Clinic was opened by David E. Smith in June 1967 to treat the young people arriving in the neighborhood. It inspired free clinics across the United States.',
    },
    position: {lat: 37.77, lon: -122.4486},
    languageCount: 2,
  },
  {
    en: {
      title: 'Red Victorian',
      description: 'Historic hotel on Haight Street',
      extract:
        'The Red Victorian was built as a hotel in 1904. The artist and peace activist Sami Sunchild ran it for decades as a bed and breakfast with themed rooms.',
    },
    position: {lat: 37.7695, lon: -122.4503},
    languageCount: 2,
    illustration: ['redVictorian', 'noon'],
  },
  {
    en: {
      title: 'Buena Vista Park',
      description: 'Oldest park in San Francisco',
      extract:
        'Buena Vista Park, established in 1867, is the oldest official park in San Francisco. Paths wind up its steep hill through coast live oaks to views of the city and the bay. Some of its gutters are lined with pieces of old headstones.',
    },
    es: {
      title: 'Parque Buena Vista',
      description: 'El parque más antiguo de San Francisco',
      extract:
        'El parque Buena Vista, creado en 1867, ocupa una colina arbolada con vistas a la ciudad y a la bahía.',
    },
    position: {lat: 37.76836, lon: -122.44128},
    languageCount: 8,
    illustration: ['woodedHill', 'golden'],
  },
  {
    en: {
      title: 'Cole Valley',
      description: 'Neighborhood in San Francisco',
      extract:
        'Cole Valley is a small neighborhood south of the Haight, centred on the cafés and shops of Cole Street. The N Judah light rail line stops here at the western mouth of the Sunset Tunnel.',
    },
    position: {lat: 37.76581, lon: -122.44996},
    languageCount: 4,
    illustration: ['streetcar', 'morning'],
  },
  {
    en: {title: 'Park Branch Library'},
    position: {lat: 37.7702, lon: -122.451},
    languageCount: 0,
  },
  {
    en: {
      title: 'Richard Spreckels Mansion',
      description: 'Mansion beside Buena Vista Park',
      extract:
        'The Richard Spreckels Mansion was built in the late 1890s on Buena Vista Avenue West. Its top floor held a recording studio in the 1960s.',
    },
    position: {lat: 37.7675, lon: -122.4437},
    languageCount: 1,
    illustration: ['turretHouse', 'morning'],
  },
  {
    en: {
      title: 'Jefferson Airplane House',
      description: 'Mansion at 2400 Fulton Street',
      extract:
        'The columned mansion at 2400 Fulton Street faces Golden Gate Park. Jefferson Airplane bought it in 1968, and later named a compilation album after its address.',
    },
    position: {lat: 37.775, lon: -122.457},
    languageCount: 2,
    illustration: ['portico', 'rose'],
  },
  {
    en: {
      title: "St. Mary's Medical Center",
      description: 'Hospital in San Francisco',
    },
    position: {lat: 37.77377, lon: -122.45362},
    languageCount: 1,
  },
];
