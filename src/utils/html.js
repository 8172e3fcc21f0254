class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value instanceof Markup) return value.text;
  return String(value ?? '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value, except the results of `html` and `markAsSafe`. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}

/** Exempts `text`, which is a constant or already sanitised, from escaping. */
export function markAsSafe(text) {
  return new Markup(text);
}
