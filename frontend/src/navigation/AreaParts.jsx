import { partsNamed } from '../areas/index.js';

/** Draws the component of this name from every area that has one. */
export const AreaParts = ({ name }) => partsNamed(name).map((Part, index) => <Part key={index} />);
