export interface BodyVariant {
  /** Weight of each MakeHuman morph target under `macrodetails/`. */
  morphWeights: Record<string, number>;
  skinTexturePath: string;
  hairId: string;
  suitId: string;
  hasLongTrousers: boolean;
}

const MALE_SKIN_PATH =
  'skins/young_caucasian_male/textures/young_lightskinned_male_diffuse.png';

/** Only MakeHuman's own assets: the package also holds third-party ones. */
export const BODY_VARIANTS = {
  athletic: {
    morphWeights: {
      'caucasian-male-young': 0.8,
      'african-male-young': 0.2,
      'universal-male-young-maxmuscle-averageweight': 0.6,
      'proportions/male-young-averagemuscle-averageweight-idealproportions': 0.7,
    },
    skinTexturePath: MALE_SKIN_PATH,
    hairId: 'short02',
    suitId: 'male_casualsuit06',
    hasLongTrousers: false,
  },
  heavy: {
    morphWeights: {
      'caucasian-male-young': 1,
      'universal-male-young-averagemuscle-maxweight': 1,
    },
    skinTexturePath: MALE_SKIN_PATH,
    hairId: 'short04',
    suitId: 'male_casualsuit06',
    hasLongTrousers: false,
  },
  slim: {
    morphWeights: {
      'asian-male-young': 1,
      'universal-male-young-averagemuscle-minweight': 0.7,
    },
    skinTexturePath:
      'skins/young_asian_male/textures/young_lightskinned_male_diffuse3.png',
    hairId: 'short01',
    suitId: 'male_casualsuit04',
    hasLongTrousers: false,
  },
  female: {
    morphWeights: {
      'caucasian-female-young': 1,
      'universal-female-young-maxmuscle-averageweight': 0.4,
    },
    skinTexturePath:
      'skins/young_caucasian_female/textures/young_lightskinned_female_diffuse.png',
    hairId: 'ponytail01',
    suitId: 'female_sportsuit01',
    hasLongTrousers: false,
  },
  tracksuit: {
    morphWeights: {'african-male-young': 1},
    skinTexturePath:
      'skins/young_african_male/textures/young_darkskinned_male_diffuse.png',
    hairId: 'short03',
    suitId: 'male_casualsuit02',
    hasLongTrousers: true,
  },
} satisfies Record<string, BodyVariant>;

export type BodyId = keyof typeof BODY_VARIANTS;

export const BODY_IDS = Object.keys(BODY_VARIANTS) as BodyId[];
