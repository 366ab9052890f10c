// A picture is a list of SVG paths on a 64-unit square. Angles are degrees clockwise from straight up.
// Outlines of one colour are joined into one path, because each path is a native view.

const round = (value) => Math.round(value * 100) / 100;

/** The point at a distance from another, in the direction of an angle. */
export function reach(x, y, distance, angle) {
  const radians = (angle * Math.PI) / 180;
  return [round(x + distance * Math.sin(radians)), round(y - distance * Math.cos(radians))];
}

export function oval(x, y, radiusX, radiusY = radiusX, angle = 0) {
  const top = reach(x, y, radiusY, angle);
  const arc = `A${radiusX} ${radiusY} ${angle} 0 1 `;
  return `M${top}${arc}${reach(x, y, -radiusY, angle)}${arc}${top}Z`;
}

/** A leaf, petal or grain that grows from (x, y). */
export function leaf(x, y, length, width, angle) {
  const widest = reach(x, y, length * 0.42, angle);
  const side = (turn) => reach(...widest, width, angle + turn);
  return `M${x} ${y}Q${side(-90)} ${reach(x, y, length, angle)}Q${side(90)} ${x} ${y}Z`;
}

export const ray = (x, y, length, angle) => `M${x} ${y}L${reach(x, y, length, angle)}`;

export const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Draws at each of the points, which are written as in an SVG polygon: "1,2 3,4". */
export const at = (points, draw) =>
  points
    .split(' ')
    .map((point, index) => draw(...point.split(',').map(Number), index))
    .join('');

export const dots = (radius, points) => at(points, (x, y) => oval(x, y, radius));

export const fill = (color, d) => ({ d, fill: color });
export const line = (color, strokeWidth, d) => ({ d, fill: 'none', stroke: color, strokeWidth });
export const edged = (color, edge, d) => ({ d, fill: color, stroke: edge, strokeWidth: 1.1 });

/** Puts a part that was drawn around (0, 0) into the picture. */
export const place = (part, x, y, angle = 0, scale = 1) =>
  part.map((shape) => ({ ...shape, transform: `translate(${x} ${y}) rotate(${angle}) scale(${scale})` }));
