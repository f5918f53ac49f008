import type {PlaceCategory} from '../place/types';

type KeywordTable = Partial<Record<PlaceCategory, string>>;

/** Lower-case nouns, separated by white space, that match whole words. */
export const CATEGORY_WORDS: KeywordTable = {
  history: `amphitheatre amphitheater aqueduct arch archaeological bath baths castle
    catacomb catacombs cemetery citadel column fort fortress forum gate mausoleum
    memorial monument necropolis obelisk pyramid ruin ruins tomb walls
    acueducto anfiteatro castillo catacumbas monumento obelisco ruinas termas tumba foro
    arco cementerio amphithéâtre aqueduc château obélisque thermes tombeau cimetière
    burg denkmal acquedotto castel castello terme porta mausoleo castelo кремль крепость памятник قلعة`,
  religion: `abbey basilica cathedral chapel church convent monastery mosque
    oratory priory sanctuary shrine synagogue temple
    basílica capilla catedral iglesia mezquita monasterio templo abbaye basilique
    cathédrale chapelle église mosquée dom chiesa duomo cappella tempio igreja
    монастырь мечеть собор храм церковь часовня كنيسة مسجد جامع كاتدرائية معبد`,
  art: `cinema fountain fresco gallery library mural museum museums opera painting
    sculpture statue theatre theater
    biblioteca escultura estatua fuente galería museo museos teatro fontaine musée
    théâtre fontana galleria musei museu библиотека музей театр متحف مسرح نافورة`,
  nature: `bay beach canyon cave falls forest garden gardens glacier hill island
    lake mount mountain park reserve river valley volcano waterfall zoo
    colina isla jardín jardines lago monte parque playa río colline île jardin lac
    parc giardino isola orto parco гора озеро парк река сад جبل حديقة نهر`,
  building: `arena avenue bridge building hall hotel house lighthouse mansion market
    palace pier plaza pub restaurant road skyscraper square stadium steps street
    tower villa
    calle edificio estadio palacio puente torre palais pont rue stade palazzo piazza
    ponte stadio via башня дворец дом здание мост площадь улица برج جسر ساحة قصر ملعب`,
  transport: `airport funicular interchange metro motorway railway station terminal
    terminus tram tunnel underground
    aeropuerto estación aéroport gare métro aeroporto stazione estação аэропорт
    вокзал станция محطة مطار`,
  area: `borough capital city constituency country county district municipality
    municipio neighborhood neighbourhood province quarter region suburb town village
    ward
    barrio ciudad distrito provincia arrondissement commune quartier ville gemeinde
    stadtteil comune frazione quartiere rione bairro город район село حي مدينة`,
  event: `accident assassination attack attacks battle bombing bombings championship
    championships conclave crash disaster election festival massacre murder olympics
    riot riots sack shooting siege tournament treaty
    asedio atentado batalla attentat bataille schlacht assedio battaglia битва معركة`,
  organisation: `academy agency airline association bank broadcaster charity club
    college company congregation corporation council embassy federation firm
    foundation hospital institute institution manufacturer ministry newspaper
    organisation organization party publisher regiment school society team university
    embajada empresa escuela instituto universidad ambassade école entreprise
    université unternehmen accademia azienda istituto università институт университет
    جامعة شركة`,
};

/** Endings of compound nouns and of names in scripts without spaces. */
export const CATEGORY_SUFFIXES: KeywordTable = {
  history: 'schloss friedhof 城 遺跡 遗址 凱旋門 凯旋门 浴場 浴场',
  religion:
    'kirche kapelle kloster kerk 寺 神社 教会 教堂 聖堂 圣殿 神殿 神庙 성당',
  art: 'museum brunnen 博物館 博物馆 美術館 美术馆 劇場 剧院 噴泉 喷泉 박물관',
  nature: 'garten 公園 公园 庭園 공원',
  building: 'brücke platz straße turm 宮 宮殿 宫 広場 廣場 广场 橋 桥 塔',
  transport: 'bahnhof flughafen 駅 站 空港 机场',
  area: '区 區 市 県',
  event: '戦い 战役 事件',
  organisation: 'universität schule 大学 大學 学院 学校',
};
