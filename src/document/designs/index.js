export const DESIGN_NAMES = ['modern', 'classic', 'compact'];
