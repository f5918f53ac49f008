import type {SamplePlace} from '../types';

export const GOLDEN_GATE_PARK_PLACES: SamplePlace[] = [
  {
    en: {
      title: 'Conservatory of Flowers',
      description: 'Victorian greenhouse in Golden Gate Park',
      extract:
        'The Conservatory of Flowers is a white wood-and-glass greenhouse that opened in 1879, the oldest building in Golden Gate Park. Under its central dome and two long wings grow orchids, palms, carnivorous plants and giant water lilies. It was closed by a storm in 1995 and reopened, restored, in 2003.',
    },
    es: {
      title: 'Conservatorio de Flores',
      description: 'Invernadero victoriano del parque Golden Gate',
      extract:
        'El Conservatorio de Flores es un invernadero de madera y cristal inaugurado en 1879. Es el edificio más antiguo del parque Golden Gate y alberga orquídeas, palmeras y nenúfares gigantes.',
    },
    position: {lat: 37.7726, lon: -122.46022},
    languageCount: 14,
    illustration: ['conservatory', 'noon'],
  },
  {
    en: {
      title: 'Golden Gate Park',
      description: 'Urban park in San Francisco',
      extract:
        'Golden Gate Park runs for about five kilometres from the Haight to the Pacific Ocean. It was laid out on sand dunes from the 1870s by William Hammond Hall and John McLaren. It holds museums, lakes, gardens, a herd of bison and two windmills that once pumped its water.',
    },
    es: {
      title: 'Parque Golden Gate',
      description: 'Parque urbano de San Francisco',
      extract:
        'El parque Golden Gate se extiende unos cinco kilómetros hasta el océano Pacífico. Se creó sobre dunas a partir de la década de 1870 y tiene museos, lagos, jardines y dos molinos de viento.',
    },
    position: {lat: 37.7684, lon: -122.4637},
    languageCount: 42,
    illustration: ['windmill', 'morning'],
  },
  {
    en: {
      title: 'National AIDS Memorial Grove',
      description: 'Memorial garden in Golden Gate Park',
      extract:
        'The National AIDS Memorial Grove is a wooded dell dedicated to everyone whose life has been touched by AIDS. Volunteers began restoring the site in 1991, and Congress made it a national memorial in 1996. Names are engraved in its Circle of Friends, among redwood trees.',
    },
    position: {lat: 37.77, lon: -122.4614},
    languageCount: 7,
    illustration: ['redwoods', 'morning'],
  },
  {
    en: {
      title: 'Hippie Hill',
      description: 'Grassy slope in Golden Gate Park',
      extract:
        'Hippie Hill is a sunny slope near the eastern end of Golden Gate Park. It became a gathering place of the counterculture in the 1960s, and is still known for its open drum circles.',
    },
    position: {lat: 37.7701, lon: -122.4573},
    languageCount: 3,
    illustration: ['drums', 'golden'],
  },
  {
    en: {
      title: 'Robin Williams Meadow',
      description: 'Meadow in Golden Gate Park',
      extract:
        'Robin Williams Meadow, formerly Sharon Meadow, is a lawn used for festivals and for the annual Comedy Day. It was renamed in 2018 for the comedian, who began his stand-up career in the Bay Area.',
    },
    position: {lat: 37.76937, lon: -122.45797},
    languageCount: 1,
  },
  {
    en: {
      title: 'Golden Gate Park Carousel',
      description: 'Historic carousel in Golden Gate Park',
      extract:
        'The carousel in Golden Gate Park was built by the Herschell-Spillman Company in 1914. Its painted menagerie includes horses, frogs, a dragon and a tiger.',
    },
    position: {lat: 37.7679, lon: -122.4582},
    languageCount: 2,
    illustration: ['carousel', 'dusk'],
  },
  {
    en: {
      title: "Koret Children's Quarter",
      description: 'Playground in Golden Gate Park',
      extract:
        "The Koret Children's Quarter opened in 1888 as the Sharon Quarters for Children, one of the first public playgrounds in the United States. It is known for its concrete slides.",
    },
    position: {lat: 37.768, lon: -122.4569},
    languageCount: 2,
    illustration: ['slide', 'noon'],
  },
  {
    en: {
      title: 'Kezar Stadium',
      description: 'Athletics and football stadium',
      extract:
        'Kezar Stadium opened in 1925 at the south-east corner of Golden Gate Park. It was the first home of the San Francisco 49ers, who played here until 1971. The original stands were demolished in 1989 and replaced by a much smaller stadium with a public running track.',
    },
    es: {
      title: 'Estadio Kezar',
      description: 'Estadio de San Francisco',
      extract:
        'El estadio Kezar se inauguró en 1925 junto al parque Golden Gate. Fue la primera sede de los San Francisco 49ers.',
    },
    position: {lat: 37.76687, lon: -122.45601},
    languageCount: 15,
    illustration: ['stadium', 'golden'],
  },
  {
    en: {
      title: 'Kezar Pavilion',
      description: 'Indoor arena in San Francisco',
      extract:
        'Kezar Pavilion is an indoor arena of the 1920s beside Kezar Stadium. It has long hosted basketball games and roller derby.',
    },
    position: {lat: 37.7671, lon: -122.4537},
    languageCount: 2,
    illustration: ['basketball', 'sunset'],
  },
  {
    en: {
      title: 'McLaren Lodge',
      description: 'Park headquarters built in 1896',
      extract:
        "McLaren Lodge is a sandstone house built in 1896 for John McLaren, superintendent of Golden Gate Park, who lived there until his death in 1943. It is now the headquarters of the city's Recreation and Park Department.",
    },
    position: {lat: 37.7718, lon: -122.4548},
    languageCount: 2,
    illustration: ['lodge', 'morning'],
  },
  {
    en: {
      title: 'Alvord Lake Bridge',
      description: 'Early reinforced concrete bridge',
      extract:
        'The Alvord Lake Bridge was built in 1889 by Ernest L. Ransome and is regarded as the first reinforced concrete bridge in the United States. Artificial stalactites hang over the footpath beneath its single arch.',
    },
    position: {lat: 37.769, lon: -122.4549},
    languageCount: 4,
    illustration: ['stoneBridge', 'fog'],
  },
  {
    en: {
      title: 'Lily Pond (Golden Gate Park)',
      description: 'Pond in Golden Gate Park',
    },
    position: {lat: 37.77095, lon: -122.4621},
    languageCount: 0,
    illustration: ['waterLily', 'noon'],
  },
  {
    en: {
      title: 'Dahlia Garden',
      description: 'Flower garden in Golden Gate Park',
      extract:
        'The Dahlia Garden, beside the Conservatory of Flowers, is tended by volunteers and blooms from summer into autumn. The dahlia is the official flower of San Francisco.',
    },
    es: {
      title: 'Jardín de las Dalias',
      description: 'Jardín del parque Golden Gate',
      extract:
        'El Jardín de las Dalias está junto al Conservatorio de Flores. La dalia es la flor oficial de San Francisco.',
    },
    position: {lat: 37.7723, lon: -122.4588},
    languageCount: 1,
    illustration: ['dahlia', 'mint'],
  },
  {
    en: {
      title: 'San Francisco Lawn Bowling Club',
      description: 'Sports club in Golden Gate Park',
      extract:
        'The San Francisco Lawn Bowling Club was founded in 1901 and plays on greens in Golden Gate Park.',
    },
    position: {lat: 37.7682, lon: -122.4599},
    languageCount: 0,
  },
  {
    en: {
      title: 'Panhandle (San Francisco)',
      description: 'Narrow park in San Francisco',
      extract:
        'The Panhandle is a strip of park one block wide that extends Golden Gate Park eastwards between Fell and Oak Streets. Tall eucalyptus and cypress trees line its walking and cycling paths.',
    },
    position: {lat: 37.77245, lon: -122.44663},
    languageCount: 6,
    illustration: ['bicycle', 'morning'],
  },
  {
    en: {
      title: 'William McKinley Memorial',
      description: 'Monument in the Panhandle',
      extract:
        'The William McKinley Memorial stands at the eastern end of the Panhandle. Dedicated in 1904 to the assassinated president, it carries a bronze female figure by Robert Ingersoll Aitken.',
    },
    position: {lat: 37.7729, lon: -122.4413},
    languageCount: 1,
    illustration: ['statue', 'golden'],
  },
];
