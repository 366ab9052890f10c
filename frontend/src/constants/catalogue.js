export const CATEGORY_LOOKS = {
  fertiliser: { icon: 'layers', ink: '#A16207', ground: '#FBF3DC' },
  seed: { icon: 'leaf', ink: '#15803D', ground: '#E5F6E6' },
  pesticide: { icon: 'bug', ink: '#1D4ED8', ground: '#E6F0FC' },
  other: { icon: 'construct', ink: '#7E22CE', ground: '#F1ECF8' },
};

/** The label colours that the Insecticides Rules, 1971 lay down. */
export const HAZARD_COLORS = { red: '#DC2626', yellow: '#FACC15', blue: '#2563EB', green: '#16A34A' };
