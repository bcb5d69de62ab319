const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

class Markup {
  constructor(source) {
    this.source = source;
  }
}

const renderValue = value => {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return String(value ?? '').replace(/[&<>"']/g, match => ENTITIES[match]);
};

/**
 * A template tag that escapes every value except other results of this tag.
 * Arrays are concatenated and null is omitted. `source` holds the HTML text.
 */
export const html = (strings, ...values) =>
  new Markup(
    strings.map((text, index) => text + renderValue(values[index])).join(''),
  );
