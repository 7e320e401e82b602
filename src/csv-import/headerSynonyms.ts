import type { Synonyms } from './cellText';

/** Words that do not change a header's meaning: "Was there any blood?" equals "Blood". */
export const HEADER_STOP_WORDS: Synonyms = [
  'a, an, the, of, in, it, is, was, were, there, any, did, do, you, your, my, what, which, have',
  'had, see, go, occur, happen, take, present, presence, visible, level, stool, stools, poo, poop',
  'bowel, movement, motion, bm, visit, event, entry, optional, seen, notice, noticed, passed',
  'experience, score, rating, severity, intensity, approx, approximate, estimated',
  'de, del, la, las, el, los, en, que, cual, fue, era, hubo, habia, hay, presencia, nivel, heces',
  'caca, deposicion, deposiciones, evacuacion, ocurrio, tuviste, intensidad, aprox',
  'da, das, o, na, nas, qual, foi, houve, teve, presenca, fezes, coco, evacuacao, aconteceu, voce',
  'der, des, die, im, am, war, es, gab, welche, welcher, vorhanden, stuhl, stuhls, stuhlgang',
  'stuhlgangs, beim, du, d, l, le, les, dans, quel, quelle, niveau, intensite, selle, selles',
];
export const CHINESE_HEADER_STOP_WORDS =
  /大便|排便|粪便|便便|如厕|是否有?|有无|有没有|程度|情况|的/g;

/** The headers of each kind of column. The field labels of the app's languages match too. */
export const HEADER_SYNONYMS = {
  date: [
    'date, date time, date and time, start at, start date, started at, when',
    'fecha, fecha y hora, fecha hora, cuándo, data, data e hora, data hora, quando',
    'datum, datum uhrzeit, datum und uhrzeit, datum zeit, wann, date et heure, date heure, quand',
    '日期, 日期时间, 日期和时间, 日期与时间, 记录日期',
  ],
  time: [
    'time, time of day, start, start time, started, begin, hour, clock',
    'hora, horas, horario, inicio, hora inicio, tiempo, tempo',
    'uhrzeit, zeit, zeitpunkt, beginn, anfang, startzeit, heure, horaire, début, heure début, temps',
    '时间, 時間, 时刻, 开始, 开始时间, 几点',
  ],
  day: ['day, día, tag, jour, 日'],
  month: ['month, mes, monat, mois, 月, 月份'],
  year: ['year, año, jahr, année, 年, 年份'],
  dayPeriod: ['am pm, am or pm, 上午下午, 上下午, 时段'],
  createdAt: [
    'created at, created, created time, timestamp, submitted, submitted at, logged at',
    'marca temporal, marca de tiempo, carimbo de data hora, zeitstempel, horodateur, horodatage',
    '时间戳, 时间戳记, 提交时间, 记录时间, 创建时间',
  ],
  endAt: [
    'end, end at, end time, ended, ended at, finish, finish time, finished, stop, time out, to, until',
    'hasta, até, bis',
    'fin, final, hora fin, fim, hora fim, término, hora término, ende, endzeit, heure fin',
    '结束, 结束时间',
  ],
  duration: [
    'duration, how long, time taken, time spent, time on toilet, time on the toilet, toilet time',
    'duración, cuánto tiempo, tiempo en el baño, duração, quanto tempo, tempo no banheiro',
    'cuánto tardaste, quanto tempo demorou, quanto tempo levou',
    'dauer, wie lange, sitzdauer, durée, combien de temps, temps passé, temps aux toilettes',
    '时长, 時長, 用时, 耗时, 持续时间',
  ],
  shape: [
    'shape, form, consistency, bristol, bss, bsfs, bsc, stool type, poop type, poo type',
    'forma, consistencia, formato, konsistenz, stuhlform, stuhltyp, stuhlkonsistenz',
    'forme, consistance, 形状, 形狀, 形态, 性状, 便型, 分型',
  ],
  /** Holds shapes in a log, but also occurs in unrelated tables. */
  type: ['type, scale, tipo, escala, typ, art, skala, échelle, aspect, 类型, 類型, 分类'],
  color: ['color, colour, cor, coloração, farbe, stuhlfarbe, couleur, 颜色, 顏色, 便色'],
  amount: [
    'amount, quantity, volume, size, how much, cantidad, volumen, tamaño, quantidade, tamanho',
    'menge, stuhlmenge, größe, groesse, quantité, taille, 量, 便量, 分量, 份量, 数量, 大小',
  ],
  feeling: [
    'feeling, feel, how feel, sensation, sensación, cómo te sentiste, sensação, como se sentiu',
    'gefühl, gefuehl, empfinden, ressenti',
    '感觉, 感受',
  ],
  odor: ['odor, odour, smell, olor, cheiro, geruch, odeur, 气味, 臭味'],
  bloating: [
    'bloating, bloated, bloat, gas bloating, bloating gas, hinchazón, hinchazón abdominal, distensión',
    'distensión abdominal, inchaço, inchaço abdominal, distensão, distensão abdominal',
    'blähungen, blaehungen, blähbauch, aufgebläht',
    'ballonnement, ballonnements, 腹胀, 胀气',
  ],
  placeGroup: [
    'place, place group, location, where, lugar, sitio, ubicación, dónde, local, onde',
    'ort, wo, lieu, endroit, où, 地点, 地點, 场所, 位置',
  ],
  urgency: [
    'urgency, urgent, how urgent, urge',
    'urgencia, urgente, dringlichkeit, drang, stuhldrang, dringend, urgence',
    'envie pressante, impériosité, 紧迫感, 急迫感, 紧急, 急迫, 紧迫, 便意',
  ],
  pain: [
    'pain, painful, how painful, pain scale, pain discomfort, pain cramps, pain cramping, abdominal pain',
    'stomach pain, belly pain, tummy pain, dolor, dolor abdominal, dor, dor abdominal, dor ao evacuar',
    'schmerz, schmerzen, bauchschmerzen, douleur, douleurs, douleur abdominale',
    'douleurs abdominales, mal au ventre, maux de ventre, 疼痛, 腹痛, 肚子疼, 肚子痛',
  ],
  blood: [
    'blood, bleeding, rectal bleeding, sangre, sangrado, sangue, sangramento, blut, blutung, sang, saignement',
    '血, 便血, 带血, 出血, 有血, 血迹',
  ],
  mucus: ['mucus, mucous, moco, mucosidad, muco, schleim, glaire, glaires, 黏液, 粘液'],
  stickyToilet: [
    'sticky toilet, sticky, stickiness, pegajoso, pegajosa, grudento, klebrig, collant, collantes',
    '粘马桶, 黏马桶, 挂壁',
  ],
  hadStool: [
    'there was stool, stool, bowel movement, bowels opened, bm, poop, pooped, poo, did you poop',
    'number of bms, number of stools, number of bowel movements, bowels open',
    'deposición, evacuación, evacuou, evacuação, stuhl, stuhlgang, selle, selles',
    '排便, 大便, 是否排便, 有无排便, 排便次数, 大便次数',
  ],
  tags: ['tags, labels, etiquetas, marcadores, schlagwörter, stichwörter, étiquettes, 标签'],
  note: [
    'note, notes, extra notes, additional notes, other notes, comment, comments, remarks, memo',
    'anything else',
    'nota, notas, comentario, comentarios, observación, observaciones',
    'observação, observações, obs, anotações',
    'notiz, notizen, bemerkung, bemerkungen, anmerkung, anmerkungen, kommentar, kommentare, sonstiges',
    'remarque, remarques, commentaire, commentaires, observation, observations',
    '备注, 備註, 笔记, 说明',
  ],
  lat: ['lat, latitude, latitud, breitengrad, 纬度'],
  lng: ['lng, lon, longitude, längengrad, longitud, 经度'],
  id: ['id, uuid'],
  updatedAt: ['updated at'],
  deletedAt: ['deleted at'],
  utcOffsetMinutes: ['utc offset minutes'],
  /** Computed by the app, so never read. */
  derived: ['is golden, sync state'],
} satisfies Record<string, Synonyms>;

export type HeaderKind = keyof typeof HEADER_SYNONYMS;

/** Words that identify an otherwise unknown header, provided that its cells have the right form. */
export const HEADER_KEYWORDS = {
  date: /\b(?:when|day|date|cuando|fecha|dia|quando|data|wann|datum|quand|jour)\b|日期|时候|时间|哪天/,
  time: /\b(?:what time|que horas?|uhrzeit|wie ?viel uhr|quelle heure)\b|几点|^(?:from|desde|de|das|von)$/,
  shape: /\b(?:type?|tipo|shape|form[ae]?|consist\w+|konsistenz)\b|型|形状|性状/,
};
