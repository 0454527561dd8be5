const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** A class, so that no value parsed from JSON can pass for markup. */
class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, character => ENTITIES[character]);
}

/**
 * Template tag that escapes every interpolated value except its own results.
 * Arrays are concatenated; null, undefined and false render nothing.
 */
export function html(literals, ...values) {
  return new Markup(
    literals.reduce(
      (source, literal, index) =>
        source + renderValue(values[index - 1]) + literal,
    ),
  );
}

/**
 * The same tag, under the name that Prettier formats as CSS. Escaping keeps a
 * value inside the style element but not inside its declaration, so interpolate
 * only numbers and validated colors.
 */
export const css = html;
