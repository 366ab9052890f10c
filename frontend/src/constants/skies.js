// A weather card's colour follows the weather. White text keeps a contrast of 4.5 on each ground and its disc.
const SUNNY = { ground: '#9A4508', disc: '#B45309', glow: '#FDE68A', tone: 'warn' };
const FAIR = { ground: '#075985', disc: '#0369A1', glow: '#FDE68A', tone: 'info' };
const GREY = { ground: '#475569', disc: '#5B6B82', glow: '#F1F5F9', tone: 'neutral' };
const WET = { ground: '#1E3A8A', disc: '#1D4ED8', glow: '#BFDBFE', tone: 'info' };
const STORMY = { ground: '#312E81', disc: '#4338CA', glow: '#FDE68A', tone: 'info' };

const LOOKS = {
  thunder: { ...STORMY, icon: 'thunderstorm' },
  heavyRain: { ...STORMY, icon: 'rainy' },
  rain: { ...WET, icon: 'rainy' },
  lightRain: { ...WET, icon: 'rainy' },
  snow: { ...GREY, icon: 'snow' },
  heat: { ...SUNNY, icon: 'thermometer' },
  cold: { ...WET, icon: 'thermometer' },
  wind: { ...GREY, icon: 'flag' },
  fog: { ...GREY, icon: 'cloudy-outline' },
  haze: { ...GREY, icon: 'cloudy-outline' },
  cloudy: { ...GREY, icon: 'cloudy' },
  partlyCloudy: { ...FAIR, icon: 'partly-sunny' },
  clear: { ...SUNNY, icon: 'sunny' },
  dry: { ...SUNNY, icon: 'sunny-outline' },
};

export const skyLook = (sky) => LOOKS[sky] ?? { ...GREY, icon: 'thermometer-outline' };
