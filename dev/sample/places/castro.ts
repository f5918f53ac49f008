import type {SamplePlace} from '../types';

export const CASTRO_PLACES: SamplePlace[] = [
  {
    en: {
      title: 'Castro Theatre',
      description: 'Movie palace opened in 1922',
      extract:
        'The Castro Theatre is a movie palace that opened in 1922, designed by Timothy Pflueger with a façade in the style of a Mexican cathedral. Its tall neon sign has become a symbol of the neighborhood.',
    },
    es: {
      title: 'Teatro Castro',
      description: 'Cine histórico de 1922',
      extract:
        'El Teatro Castro es un cine inaugurado en 1922. Su gran letrero de neón es un símbolo del barrio.',
    },
    position: {lat: 37.762, lon: -122.4348},
    languageCount: 12,
    illustration: ['theatre', 'night'],
  },
  {
    en: {
      title: 'Castro District',
      description: 'Neighborhood in San Francisco',
      extract:
        'The Castro, in Eureka Valley, became one of the first gay neighborhoods in the United States in the 1960s and 1970s. It remains a centre of LGBTQ life and activism, marked by rainbow crosswalks and a giant rainbow flag.',
    },
    es: {
      title: 'El Castro',
      description: 'Barrio de San Francisco',
      extract:
        'El Castro fue uno de los primeros barrios gais de Estados Unidos y sigue siendo un centro de la vida y el activismo LGBT.',
    },
    position: {lat: 37.76086, lon: -122.43496},
    languageCount: 26,
    illustration: ['rainbowFlag', 'noon'],
  },
  {
    en: {
      title: 'Harvey Milk Plaza',
      description: 'Plaza at Castro and Market Streets',
      extract:
        'Harvey Milk Plaza, at the entrance to Castro station, honours the first openly gay man elected to public office in California. A large rainbow flag has flown over it since 1997.',
    },
    position: {lat: 37.7626, lon: -122.43529},
    languageCount: 2,
    illustration: ['rainbowFlag', 'sunset'],
  },
  {
    en: {
      title: 'Castro station',
      description: 'Muni Metro station',
      extract:
        'Castro station is an underground Muni Metro station that opened in 1980. The historic streetcars of the F line end their route on the street above.',
    },
    position: {lat: 37.7626, lon: -122.43529},
    type: 'railwaystation',
    languageCount: 5,
    illustration: ['streetcar', 'dusk'],
  },
  {
    en: {
      title: 'Pink Triangle Park',
      description: 'Memorial in the Castro',
      extract:
        'Pink Triangle Park is a small memorial to the gay men persecuted in Nazi Germany, who were made to wear a pink triangle. Fifteen granite columns stand in its garden.',
    },
    position: {lat: 37.76232, lon: -122.43624},
    languageCount: 4,
    illustration: ['pinkTriangle', 'mint'],
  },
  {
    en: {
      title: 'Castro Camera',
      description: "Harvey Milk's camera shop",
      extract:
        'Castro Camera was the shop at 575 Castro Street that Harvey Milk ran in the 1970s. It served as the headquarters of his election campaigns.',
    },
    position: {lat: 37.7595, lon: -122.4346},
    languageCount: 5,
    illustration: ['camera', 'rose'],
  },
  {
    en: {
      title: 'GLBT Historical Society Museum',
      description: 'History museum in the Castro',
      extract:
        "The GLBT Historical Society Museum opened on 18th Street in 2011. It shows objects from the society's archives, including belongings of Harvey Milk.",
    },
    position: {lat: 37.7607, lon: -122.4357},
    languageCount: 6,
  },
  {
    en: {
      title: 'Twin Peaks Tavern',
      description: 'Historic bar at Castro and Market Streets',
      extract:
        'Twin Peaks Tavern is believed to be the first gay bar in the United States with full plate-glass windows, which let passers-by see its customers. It is a city landmark.',
    },
    position: {lat: 37.7624, lon: -122.4349},
    languageCount: 2,
    illustration: ['cocktail', 'night'],
  },
  {
    en: {
      title: 'Randall Museum',
      description: "Children's museum of nature and science",
      extract:
        'The Randall Museum, on the slope of Corona Heights, is a free museum of nature, science and crafts. It cares for native animals that cannot return to the wild, and has a large model railway.',
    },
    position: {lat: 37.76438, lon: -122.43788},
    languageCount: 3,
    illustration: ['owl', 'dusk'],
  },
  {
    en: {
      title: 'Corona Heights Park',
      description: 'Rocky hilltop park',
      extract:
        'Corona Heights Park covers a bare hill of red chert that was once quarried. Steps lead to the summit, which has an open view of downtown and the bay.',
    },
    position: {lat: 37.765, lon: -122.43928},
    languageCount: 4,
    illustration: ['redRocks', 'noon'],
  },
  {
    en: {
      title: 'Seward Street Slides',
      description: 'Concrete slides in a small park',
      extract:
        'The Seward Street Slides are two steep concrete slides built in 1973 to the design of a local teenager. Riders bring a piece of cardboard to sit on.',
    },
    position: {lat: 37.7577, lon: -122.4399},
    languageCount: 1,
    illustration: ['slide', 'rose'],
  },
  {
    en: {
      title: 'Kite Hill',
      description: 'Hilltop open space',
      extract:
        'Kite Hill is a small grassy hilltop above Eureka Valley, with wildflowers in spring and benches facing downtown.',
    },
    position: {lat: 37.75847, lon: -122.44154},
    languageCount: 1,
    illustration: ['kite', 'noon'],
  },
  {
    en: {
      title: 'Vulcan Stairway',
      description: 'Public stairway',
      extract:
        'The Vulcan Stairway climbs from Ord Street to Levant Street between cottages and gardens that can be reached only on foot.',
    },
    position: {lat: 37.7635, lon: -122.4422},
    languageCount: 0,
    illustration: ['stairway', 'golden'],
  },
  {
    es: {
      title: 'Escalera de Pemberton',
      description: 'Escalera pública de San Francisco',
      extract:
        'La escalera de Pemberton sube entre jardines por la ladera oriental de Twin Peaks.',
    },
    position: {lat: 37.758, lon: -122.4463},
    languageCount: 0,
    illustration: ['stairway', 'mint'],
  },
];
