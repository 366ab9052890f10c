/** Mid tones, so that a picture shows both on white cards and on the forest header. */
export const green = { pale: '#D3EBA0', light: '#92CB4F', base: '#55A63A', dark: '#2E7D32' };
export const gold = { pale: '#FFEDA8', light: '#FFD43B', base: '#F2B632', dark: '#BF8016' };
export const orange = { light: '#FFB454', base: '#F78C1E', dark: '#D9660F' };
export const red = { light: '#FF8F7D', base: '#E53D30', dark: '#B3222A' };
export const purple = { light: '#B583D6', base: '#7E44A8', dark: '#562A7C' };
export const wine = { light: '#E58FB0', base: '#BC4577', dark: '#862A52' };
export const tan = { light: '#F0D3A0', base: '#DBAE6B', dark: '#AD7B3E' };
export const brown = { light: '#B5693A', base: '#8A4F2A', dark: '#5A321B' };
export const cream = { light: '#FFFFFF', base: '#F8F0DC', dark: '#B8A888' };
export const black = { base: '#38343A', light: '#77727A' };
