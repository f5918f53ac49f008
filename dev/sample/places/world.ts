import type {SamplePlace} from '../types';

export const WORLD_LANDMARKS: SamplePlace[] = [
  {
    en: {
      title: 'Golden Gate Bridge',
      description: 'Suspension bridge in San Francisco',
      extract:
        'The Golden Gate Bridge spans the strait between San Francisco Bay and the Pacific Ocean. When it opened in 1937, its main span of 1,280 metres was the longest in the world. Its colour is called International Orange.',
    },
    es: {
      title: 'Puente Golden Gate',
      description: 'Puente colgante de San Francisco',
      extract:
        'El puente Golden Gate cruza el estrecho entre la bahía de San Francisco y el Pacífico. Se inauguró en 1937.',
    },
    position: {lat: 37.81972, lon: -122.47861},
    languageCount: 95,
    illustration: ['goldenGateBridge', 'fog'],
  },
  {
    en: {
      title: 'Statue of Liberty',
      description: 'Statue in New York Harbor',
      extract:
        'The Statue of Liberty is a copper statue by Frédéric Auguste Bartholdi, a gift from the people of France. It was dedicated in 1886.',
    },
    es: {
      title: 'Estatua de la Libertad',
      description: 'Estatua del puerto de Nueva York',
      extract:
        'La Estatua de la Libertad, regalo del pueblo francés, se inauguró en 1886.',
    },
    position: {lat: 40.68925, lon: -74.0445},
    languageCount: 150,
    illustration: ['statueOfLiberty', 'sunset'],
  },
  {
    en: {
      title: 'Taj Mahal',
      description: 'Marble mausoleum in Agra, India',
      extract:
        'The Taj Mahal is a white marble mausoleum on the Yamuna river. The Mughal emperor Shah Jahan built it in the 17th century for his wife Mumtaz Mahal.',
    },
    position: {lat: 27.175, lon: 78.04194},
    languageCount: 165,
    illustration: ['tajMahal', 'rose'],
  },
  {
    en: {
      title: 'Great Pyramid of Giza',
      description: 'Largest pyramid in Egypt',
      extract:
        'The Great Pyramid was built about 4,600 years ago as the tomb of the pharaoh Khufu. It is the only one of the Seven Wonders of the Ancient World that remains largely intact.',
    },
    position: {lat: 29.97917, lon: 31.13417},
    languageCount: 120,
    illustration: ['pyramids', 'golden'],
  },
  {
    en: {
      title: 'Sydney Opera House',
      description: 'Performing arts centre in Sydney, Australia',
      extract:
        'The Sydney Opera House was designed by Jørn Utzon and opened in 1973. Its tiled shells stand on Bennelong Point in Sydney Harbour.',
    },
    position: {lat: -33.85681, lon: 151.21514},
    languageCount: 95,
    illustration: ['operaHouse', 'noon'],
  },
  {
    en: {
      title: 'Mount Fuji',
      description: 'Highest mountain in Japan',
      extract:
        'Mount Fuji is a volcano 3,776 metres high, south-west of Tokyo. It last erupted in 1707 and has long been a place of pilgrimage and a subject of art.',
    },
    position: {lat: 35.36056, lon: 138.7275},
    type: 'mountain',
    languageCount: 135,
    illustration: ['mountFuji', 'rose'],
  },
  {
    en: {
      title: 'Christ the Redeemer',
      description: 'Statue in Rio de Janeiro, Brazil',
      extract:
        'Christ the Redeemer is a statue 30 metres tall on the summit of Corcovado. It was completed in 1931 in reinforced concrete faced with soapstone.',
    },
    position: {lat: -22.95194, lon: -43.21056},
    languageCount: 90,
    illustration: ['christTheRedeemer', 'noon'],
  },
  {
    en: {
      title: 'Machu Picchu',
      description: 'Inca citadel in Peru',
      extract:
        'Machu Picchu is a 15th-century Inca settlement on a ridge about 2,430 metres high, above the Urubamba river. Its walls are of stone fitted without mortar.',
    },
    es: {
      title: 'Machu Picchu',
      description: 'Ciudadela inca del Perú',
      extract:
        'Machu Picchu es un poblado inca del siglo XV, construido a unos 2430 metros de altitud sobre el río Urubamba.',
    },
    position: {lat: -13.16333, lon: -72.54556},
    languageCount: 130,
    illustration: ['machuPicchu', 'fog'],
  },
  {
    en: {
      title: 'Chichen Itza',
      description: 'Maya city in Yucatán, Mexico',
      extract:
        'Chichen Itza was one of the largest cities of the Maya. Its centre is the stepped pyramid of Kukulcán, also called El Castillo.',
    },
    es: {
      title: 'Chichén Itzá',
      description: 'Ciudad maya de Yucatán',
      extract:
        'Chichén Itzá fue una de las mayores ciudades mayas. En su centro se alza la pirámide de Kukulcán.',
    },
    position: {lat: 20.68306, lon: -88.56861},
    languageCount: 90,
    illustration: ['stepPyramid', 'mint'],
  },
  {
    en: {
      title: 'Mount Kilimanjaro',
      description: 'Highest mountain in Africa',
      extract:
        'Kilimanjaro is a dormant volcano in Tanzania. At 5,895 metres it is the highest mountain in Africa.',
    },
    position: {lat: -3.07583, lon: 37.35333},
    type: 'mountain',
    languageCount: 130,
    illustration: ['kilimanjaro', 'golden'],
  },
  {
    en: {
      title: 'Itsukushima Shrine',
      description: 'Shinto shrine near Hiroshima, Japan',
      extract:
        'Itsukushima Shrine is built on stilts over a bay of the island of Miyajima. At high tide its great vermilion gate appears to float.',
    },
    position: {lat: 34.29583, lon: 132.31972},
    languageCount: 50,
    illustration: ['torii', 'golden'],
  },
  {
    en: {
      title: 'Burj Khalifa',
      description: 'Skyscraper in Dubai',
      extract:
        'The Burj Khalifa is a skyscraper 828 metres tall. It was the tallest building in the world when it opened in 2010.',
    },
    position: {lat: 25.19722, lon: 55.27417},
    languageCount: 120,
    illustration: ['burjKhalifa', 'dusk'],
  },
];
