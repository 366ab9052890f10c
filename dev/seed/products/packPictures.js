import { formatPack } from '@haatbaat/domain/catalogue/quantity.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { englishTranslator } from '@haatbaat/domain/translator.js';
import { PACK_SHAPES } from './packShapes.js';
import { box, emblem, GOLD, INK, PAPER, picture, words } from './svg.js';
import { TOOL_SHAPES } from './toolShapes.js';

const backLabel = ({ colour, crop, brand, pack }, { name, ingredient, mrpPaise, manufacturer }) => [
  box(24, 22, 192, 198, colour, 12),
  box(30, 76, 180, 138, PAPER, 8),
  words(brand, 43, 12, GOLD),
  words(name.en, 65, 17, '#FFF', 210),
  emblem(crop, 108, 23),
  words(ingredient ?? name.en, 150, 11, INK, 210),
  words(`Net contents: ${pack}`, 168, 11, INK),
  words(`MRP ${formatRupees(mrpPaise)}, all taxes included`, 184, 9, INK, 220),
  words(manufacturer, 204, 8, colour),
];

/** A sample product's pictures as SVG: a tool, or a pack and its label. */
export function drawPictures(product) {
  const { look, brand, packSize, hazard } = product;
  const print = {
    ...look,
    hazard,
    brand: brand.toUpperCase(),
    pack: formatPack(englishTranslator, packSize),
  };
  const pack = PACK_SHAPES[look.shape];
  return (pack ? [pack(print), backLabel(print, product)] : [TOOL_SHAPES[look.shape](print)]).map(picture);
}
