import type {SamplePlace} from '../types';

export const WESTERN_ADDITION_PLACES: SamplePlace[] = [
  {
    en: {
      title: 'Painted Ladies',
      description: 'Row of Victorian houses on Steiner Street',
      extract:
        'The Painted Ladies are a row of colourful Victorian houses on Steiner Street, facing Alamo Square. Matthew Kavanaugh built them in the 1890s, and they survived the earthquake of 1906. With the downtown skyline behind them they are among the most photographed sights in the city, and are also called Postcard Row.',
    },
    es: {
      title: 'Damas Pintadas',
      description: 'Hilera de casas victorianas',
      extract:
        'Las Damas Pintadas son una hilera de casas victorianas de colores frente a Alamo Square. Se construyeron en la década de 1890 y sobrevivieron al terremoto de 1906.',
    },
    position: {lat: 37.7762, lon: -122.43275},
    languageCount: 22,
    illustration: ['paintedLadies', 'noon'],
  },
  {
    en: {
      title: 'Alamo Square',
      description: 'Hilltop park and neighborhood',
      extract:
        'Alamo Square is a park of four city blocks on a hilltop in the Western Addition. It is surrounded by Victorian houses and looks out over City Hall and the downtown skyline.',
    },
    es: {
      title: 'Alamo Square',
      description: 'Parque y barrio de San Francisco',
      extract:
        'Alamo Square es un parque situado en lo alto de una colina, rodeado de casas victorianas.',
    },
    position: {lat: 37.77636, lon: -122.4347},
    languageCount: 11,
    illustration: ['skyline', 'dusk'],
  },
  {
    en: {
      title: 'William Westerfeld House',
      description: 'Victorian mansion built in 1889',
      extract:
        'The William Westerfeld House is a towered wooden mansion at the corner of Fulton and Scott Streets, built in 1889 for a German-born confectioner. The film-maker Kenneth Anger lived there in the 1960s.',
    },
    position: {lat: 37.7772, lon: -122.4364},
    languageCount: 3,
    illustration: ['turretHouse', 'night'],
  },
  {
    en: {
      title: 'Saint Ignatius Church',
      description: 'Jesuit church completed in 1914',
      extract:
        'Saint Ignatius Church is a Catholic church on the campus of the University of San Francisco, dedicated in 1914. Its twin spires and dome stand on a hilltop and can be seen from much of the city.',
    },
    es: {
      title: 'Iglesia de San Ignacio (San Francisco)',
      description: 'Iglesia jesuita de 1914',
      extract:
        'La iglesia de San Ignacio es un templo católico del campus de la Universidad de San Francisco. Sus dos torres y su cúpula se ven desde gran parte de la ciudad.',
    },
    position: {lat: 37.7754, lon: -122.4525},
    languageCount: 9,
    illustration: ['church', 'golden'],
  },
  {
    en: {
      title: 'University of San Francisco',
      description: 'Private Jesuit university',
      extract:
        'The University of San Francisco is a Jesuit university founded in 1855 as Saint Ignatius Academy. Its main campus, nicknamed the Hilltop, lies north of the Panhandle.',
    },
    es: {
      title: 'Universidad de San Francisco',
      description: 'Universidad privada jesuita',
      extract:
        'La Universidad de San Francisco es una universidad jesuita fundada en 1855.',
    },
    position: {lat: 37.7766, lon: -122.4512},
    type: 'edu',
    languageCount: 30,
    illustration: ['campusTower', 'noon'],
  },
  {
    en: {
      title: 'Lone Mountain',
      description: 'Hill in San Francisco',
      extract:
        "Lone Mountain is a hill that was once surrounded by the city's largest cemeteries. It is now part of the campus of the University of San Francisco.",
    },
    position: {lat: 37.7791, lon: -122.45192},
    type: 'mountain',
    languageCount: 3,
    illustration: ['campusTower', 'sunset'],
  },
  {
    en: {
      title: 'War Memorial Gymnasium',
      description: 'College basketball arena',
      extract:
        'War Memorial Gymnasium opened in 1958 and is the home of the San Francisco Dons basketball teams.',
    },
    position: {lat: 37.77686, lon: -122.44954},
    languageCount: 3,
    illustration: ['basketball', 'night'],
  },
  {
    en: {
      title: 'The Independent (music venue)',
      description: 'Concert venue on Divisadero Street',
      extract:
        'The Independent is a live music venue on Divisadero Street that holds about 500 people.',
    },
    position: {lat: 37.7755, lon: -122.4377},
    languageCount: 1,
    illustration: ['guitar', 'mint'],
  },
  {
    en: {
      title: 'Angelo Rossi Playground',
      description: 'Park in the Richmond District',
      extract:
        'Angelo Rossi Playground has ball fields, tennis courts and an indoor pool. It is named for a mayor of San Francisco of the 1930s and 1940s.',
    },
    position: {lat: 37.77878, lon: -122.45747},
    languageCount: 0,
  },
  {
    en: {
      title: 'Lower Haight',
      description: 'Neighborhood in San Francisco',
      extract:
        'The Lower Haight lies along Haight Street east of Divisadero Street, downhill from Haight-Ashbury. It mixes Victorian flats with bars, cafés and murals.',
    },
    position: {lat: 37.77192, lon: -122.43251},
    languageCount: 3,
    illustration: ['victorianHouse', 'rose'],
  },
  {
    en: {
      title: 'The Wiggle',
      description: 'Zigzag bicycle route',
      extract:
        'The Wiggle is a bicycle route that zigzags from Market Street towards Golden Gate Park, following the flattest way between the hills.',
    },
    position: {lat: 37.7712, lon: -122.4337},
    languageCount: 2,
    illustration: ['bicycle', 'sunset'],
  },
  {
    en: {
      title: 'Duboce Park',
      description: 'Neighborhood park in San Francisco',
      extract:
        'Duboce Park is a small sloping park, popular with dog owners, at the eastern mouth of the Sunset Tunnel. It is named for Victor Duboce, an officer in the Spanish–American War.',
    },
    position: {lat: 37.76991, lon: -122.43222},
    languageCount: 3,
    illustration: ['dog', 'noon'],
  },
];
