import { classicDesign } from './classic';
import { compactDesign } from './compact';
import { modernDesign } from './modern';

/** A design is `{ name, buildHeader, styles }`. Its styles follow the shared ones. */
const DESIGNS = [modernDesign, classicDesign, compactDesign];

export const DESIGN_NAMES = DESIGNS.map(design => design.name);

/** A revision must print even if its design no longer exists. */
export function getDesign(designName) {
  return DESIGNS.find(design => design.name === designName) ?? modernDesign;
}
