import type { ChoiceField, ChoiceValue } from '../entries/entry';
import type { Synonyms } from './cellText';

type ChoiceSynonyms = { [Field in ChoiceField]: Partial<Record<ChoiceValue<Field>, Synonyms>> };

export const YES_WORDS: Synonyms = [
  'yes, y, true, t, x, ✓, ✔, ✅, ☑, √, +, checked, present',
  'sí, s, verdadero, sim, verdadeiro, ja, j, wahr, oui, vrai, 是, 是的, 有',
];
export const NO_WORDS: Synonyms = [
  'no, n, false, f, 0, none, not, nil, nope, absent, none seen, not at all, unchecked, ☐',
  'falso, nada, ninguno, ninguna, sin, não, nenhum, nenhuma, ausente, sem, ohne, sans, pas',
  'nein, falsch, kein, keine, keiner, keins, non, faux, aucun, aucune, 否, 无, 無, 没有, 没, 不, 不是',
];
export const SOME_WORDS: Synonyms = [
  'some, a little, little, a bit, algo, un poco, poco, poca, um pouco, pouco, pouca, algum, alguma',
  'etwas, wenig, ein wenig, ein bisschen, un peu, peu, 有点, 有一点, 一点, 一些, 少量, 少许',
];
export const MILD_WORDS: Synonyms = [
  'mild, slight, light, low, moderate, medium, leve, ligero, ligera, moderado, moderada',
  'leicht, leichte, mäßig, mittel, léger, légère, modéré, modérée, 轻, 轻微, 轻度, 中度, 中等',
];
export const STRONG_WORDS: Synonyms = [
  'strong, a lot, lots, much, fuerte, mucho, mucha, forte, muito, muita',
  'stark, starke, viel, fort, beaucoup, 强, 强烈, 很多',
];
export const SEVERE_WORDS: Synonyms = [
  'very, muy, sehr, très, 很, 非常',
  'severe, very strong, intense, high, heavy, extreme, muy fuerte, intenso, intensa, severo, severa',
  'muito forte, sehr stark, heftig, très fort, très forte, sévère, 重, 严重, 重度, 剧烈',
];
/** Descriptions that imply that blood or mucus was present. */
export const TRACE_WORDS: Synonyms = [
  'trace, traces, spot, spots, spotting, streak, streaks, drops, small amount, minimal, tiny bit',
  'small, tiny, tiny amount, a few drops, when wiping, on tissue',
  'on paper, on the paper, on toilet paper, on wiping, in bowl, in stool, bright red, dark red',
  'trazas, rastros, gotas, en el papel, traços, vestígios, no papel',
  'spur, spuren, am papier, hellrot, sur le papier, 微量, 血丝, 鲜血, 纸上有血, 大量',
];

/** Phrases with which a chart records a day without a bowel movement. */
export const NO_STOOL_WORDS: Synonyms = [
  'bno, bowels not open, bowels not opened, no bm, no bowel movement, no movement, no stool',
  'no poo, no poop, did not go, didn’t go, sin deposición, no hubo, não evacuou, não evacuei',
  'kein stuhl, kein stuhlgang, pas de selle, pas de selles, 未排便, 无排便, 没有排便, 没拉',
];

/** Words that equal a value. The value itself and its label in each language match too. */
export const EXACT_SYNONYMS: ChoiceSynonyms = {
  color: {
    brown: ['marrón, café, marrom, castanho, castanha, braun, brun, brune, 棕色, 棕, 褐色, 咖啡色'],
    darkBrown: [
      'marrón oscuro, café oscuro, marrom escuro, castanho escuro, dunkelbraun',
      'brun foncé, marron foncé, 深棕色, 深棕, 深褐色',
    ],
    yellow: ['amarillo, amarilla, amarelo, amarela, gelb, jaune, 黄色, 黄'],
    green: ['verde, grün, gruen, vert, verte, 绿色, 绿'],
    black: ['negro, negra, preto, preta, schwarz, noir, noire, 黑色, 黑'],
    red: ['rojo, roja, vermelho, vermelha, rot, rouge, 红色, 红'],
    pale: ['pálido, pálida, blass, 苍白, 浅色, 灰白色, 灰白'],
  },
  amount: {
    tiny: [
      'mínimo, mínima, diminuto, diminuta, minúsculo, minúscula, winzig, minuscule, 极少, 微量',
    ],
    small: [
      'little, a little, s, pequeño, pequeña, poco, poca, pouco, pouca, klein, wenig, gering',
      'petit, petite, peu, faible, 少, 少量, 小, 较少',
    ],
    medium: [
      'med, m, medio, media, mediano, mediana, mittel, moyen, moyenne, 中, 中等, 适中, 中量',
    ],
    large: [
      'big, a lot, l, grande, mucho, mucha, abundante, muito, muita, groß, viel',
      'grand, gros, grosse, beaucoup, abondante, 多, 大量, 大, 较多',
    ],
  },
  feeling: {
    relieved: [
      'relief, aliviado, aliviada, alivio, erleichtert, soulagé, soulagée, 轻松, 舒畅, 畅快',
    ],
    normal: ['normale, 正常, 一般'],
    strained: [
      'straining, had to strain, con esfuerzo, esfuerzo, com esforço, esforço, angestrengt, anstrengend, gepresst',
      'avec effort, effort, forcé, 费力, 用力, 吃力',
    ],
    incomplete: [
      'incompleto, incompleta, unvollständig, incomplet, évacuation incomplète',
      '不尽, 未排净, 排不尽, 没拉完, 没拉干净',
    ],
    painful: ['doloroso, dolorosa, dolorido, schmerzhaft, douloureux, douloureuse, 疼痛, 痛'],
  },
  odor: {
    mild: [
      'light, faint, leve, suave, fraco, leicht, schwach, léger, légère, faible, 轻, 轻微, 淡',
    ],
    normal: ['normale, 正常, 一般'],
    strong: [...STRONG_WORDS, '重, 浓, 浓烈, 很臭'],
  },
  bloating: { none: NO_WORDS, some: SOME_WORDS, 'a lot': STRONG_WORDS },
  placeGroup: {
    home: [
      'at home, casa, en casa, hogar, em casa, zu hause, daheim, maison, à la maison, domicile',
      'chez moi, 家, 家里, 在家, 家中',
    ],
    work: ['at work, trabajo, trabalho, arbeit, travail, au travail, boulot, 公司, 单位, 工作'],
    school: ['escuela, colegio, escola, schule, école, 学校'],
    restaurant: ['restaurante, 餐厅, 餐馆'],
    publicToilet: [
      'public, public restroom, baño público, aseo público, banheiro público, öffentliche toilette',
      'toilettes publiques, 公厕, 公共厕所, 公共卫生间',
    ],
    shopping: ['shop, store, compras, tienda, loja, einkaufen, magasin, courses, 购物, 商场, 商店'],
    transit: ['transport, transporte, transports, unterwegs, 交通, 路上'],
    travel: ['trip, viaje, viagem, reise, voyage, 旅行, 旅途'],
    outdoors: ['outside, aire libre, al aire libre, ao ar livre, draußen, dehors, plein air, 户外'],
    other: ['otro, otros, outro, outros, andere, sonstiges, autre, 其他, 其它'],
  },
  urgency: {
    none: [
      ...NO_WORDS,
      'not urgent, no urgency, no urgente, sin urgencia, não urgente, sem urgência, nicht dringend',
      'pas urgent, 不急',
    ],
    some: SOME_WORDS,
    strong: STRONG_WORDS,
  },
  pain: {
    none: [
      ...NO_WORDS,
      'no pain, painless, sin dolor, sem dor, keine schmerzen, schmerzfrei, sans douleur, 不痛, 无痛',
    ],
    some: SOME_WORDS,
    strong: STRONG_WORDS,
  },
};

/** Words whose nearest value is set, while the original is kept in the note. LEGACY_MAP adds more. */
export const APPROXIMATE_SYNONYMS: ChoiceSynonyms = {
  color: {
    // Light brown is not "pale", which would flag the entry.
    brown: [
      'medium brown, light brown, very light brown, marrón claro, café claro, marrom claro',
      'castanho claro, hellbraun, mittelbraun, brun clair, marron clair, 浅棕色, 黄褐色, 棕黄色',
    ],
    darkBrown: ['very dark brown'],
    yellow: ['yellowish, amarillento, amarelado, gelblich, jaunâtre, 金黄色, 淡黄色'],
    green: ['greenish, dark green, verdoso, esverdeado, grünlich, verdâtre, 墨绿色'],
    red: ['reddish, bright red, dark red, rojizo, avermelhado, rötlich, rougeâtre, 暗红色, 鲜红色'],
    pale: ['white, grey, gray, clay, blanco, gris, branco, cinza, weiß, grau, blanc, 白色, 陶土色'],
  },
  amount: {
    tiny: [
      'xs, muy poco, muy poca, muito pouco, muito pouca, sehr wenig, sehr klein, très peu, 很少',
    ],
    small: ['small-medium'],
    medium: ['medium-large, normal, average, moderate, regular, moderada, normale, 正常, 一般'],
    large: ['xl, huge, enorme, muy grande, muito grande, sehr viel, sehr groß, très grande, 很多'],
  },
  feeling: {},
  odor: {
    mild: NO_WORDS,
    normal: ['usual, unauffällig'],
    strong: [...SEVERE_WORDS, 'foul, stinky, fétido, übel, übelriechend, nauséabonde, 恶臭'],
  },
  bloating: { some: [...YES_WORDS, ...MILD_WORDS], 'a lot': SEVERE_WORDS },
  placeGroup: {
    work: ['oficina, escritório, büro, bureau, 办公室'],
    school: ['university, college, uni, universidad, faculdade, université, 大学'],
    restaurant: ['bar, pub, cafetería, 咖啡店, 咖啡馆'],
    shopping: ['supermarket, centro comercial, supermercado, supermarkt, supermarché, 超市'],
    transit: [
      'plane, station, tren, aeropuerto, avión, trem, aeroporto, zug, bahnhof, flughafen, gare',
      'aéroport, 火车, 高铁, 地铁, 机场, 飞机',
    ],
    travel: ['holiday, vacation, vacaciones, férias, urlaub, vacances, 酒店'],
    outdoors: ['camping, parque, wald, parc, 公园'],
  },
  urgency: {
    some: [...YES_WORDS, ...MILD_WORDS],
    strong: [
      ...SEVERE_WORDS,
      'urgent, very urgent, urgente, muy urgente, muito urgente, dringend, sehr dringend, 急, 很急',
    ],
  },
  pain: { some: [...YES_WORDS, ...MILD_WORDS], strong: SEVERE_WORDS },
};
