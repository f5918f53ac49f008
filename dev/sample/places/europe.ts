import type {SamplePlace} from '../types';

export const EUROPEAN_LANDMARKS: SamplePlace[] = [
  {
    en: {
      title: 'Eiffel Tower',
      description: 'Iron tower in Paris, France',
      extract:
        "The Eiffel Tower is a wrought-iron lattice tower built by Gustave Eiffel's company for the World's Fair of 1889. It was the tallest structure in the world until 1930.",
    },
    es: {
      title: 'Torre Eiffel',
      description: 'Torre de hierro de París',
      extract:
        'La Torre Eiffel se construyó para la Exposición Universal de 1889 y fue la estructura más alta del mundo hasta 1930.',
    },
    position: {lat: 48.85826, lon: 2.2945},
    languageCount: 170,
    illustration: ['eiffelTower', 'rose'],
  },
  {
    en: {
      title: 'Colosseum',
      description: 'Ancient amphitheatre in Rome, Italy',
      extract:
        'The Colosseum is the largest amphitheatre of the ancient world. Begun under Vespasian and opened in AD 80, it held tens of thousands of spectators for gladiator fights and animal hunts.',
    },
    es: {
      title: 'Coliseo',
      description: 'Anfiteatro de la antigua Roma',
      extract:
        'El Coliseo, inaugurado en el año 80, es el mayor anfiteatro del mundo antiguo.',
    },
    position: {lat: 41.8902, lon: 12.4922},
    languageCount: 140,
    illustration: ['colosseum', 'noon'],
  },
  {
    en: {
      title: 'Big Ben',
      description: 'Clock tower in London, England',
      extract:
        'Big Ben is the nickname of the great bell, and commonly of the clock tower, at the Palace of Westminster. The tower was completed in 1859 and renamed Elizabeth Tower in 2012.',
    },
    position: {lat: 51.50073, lon: -0.12463},
    languageCount: 100,
    illustration: ['bigBen', 'dusk'],
  },
  {
    en: {
      title: 'Parthenon',
      description: 'Temple on the Acropolis of Athens, Greece',
      extract:
        'The Parthenon is a marble temple to Athena, built on the Acropolis in the 5th century BC. It is the best-known building in the Doric order.',
    },
    es: {
      title: 'Partenón',
      description: 'Templo de la Acrópolis de Atenas',
      extract:
        'El Partenón es un templo de mármol dedicado a Atenea, construido en el siglo V a. C.',
    },
    position: {lat: 37.9715, lon: 23.7267},
    languageCount: 100,
    illustration: ['parthenon', 'noon'],
  },
  {
    en: {
      title: 'Stonehenge',
      description: 'Prehistoric monument in Wiltshire, England',
      extract:
        'Stonehenge is a ring of standing stones on Salisbury Plain, raised about 4,500 years ago. It is aligned with the sunrise at the summer solstice.',
    },
    position: {lat: 51.17889, lon: -1.82611},
    languageCount: 115,
    illustration: ['stonehenge', 'sunset'],
  },
  {
    en: {
      title: 'Leaning Tower of Pisa',
      description: 'Bell tower in Pisa, Italy',
      extract:
        'The bell tower of Pisa Cathedral was begun in 1173 and took two centuries to finish. It started to lean during construction because of the soft ground beneath it.',
    },
    position: {lat: 43.72306, lon: 10.39639},
    languageCount: 95,
    illustration: ['leaningTower', 'morning'],
  },
  {
    en: {
      title: 'Sagrada Família',
      description: 'Basilica in Barcelona, Spain',
      extract:
        'The Sagrada Família is a basilica in Barcelona, begun in 1882. Antoni Gaudí devoted the last decades of his life to it and is buried in its crypt.',
    },
    es: {
      title: 'Templo Expiatorio de la Sagrada Familia',
      description: 'Basílica de Barcelona',
      extract:
        'La Sagrada Familia es una basílica iniciada en 1882. Antoni Gaudí le dedicó sus últimas décadas y está enterrado en su cripta.',
    },
    position: {lat: 41.40369, lon: 2.17433},
    languageCount: 85,
    illustration: ['sagradaFamilia', 'mint'],
  },
  {
    en: {
      title: "Saint Basil's Cathedral",
      description: 'Church on Red Square in Moscow, Russia',
      extract:
        "Saint Basil's Cathedral was built between 1555 and 1561 on the orders of Ivan the Terrible. Each of its chapels is crowned by a differently patterned dome.",
    },
    position: {lat: 55.7525, lon: 37.62306},
    languageCount: 75,
    illustration: ['onionDomes', 'night'],
  },
];
