/**
 * A value with its JSON and, once it has changed, each field's.
 * @typedef {object} JsonText
 * @property {unknown} value
 * @property {string} text
 * @property {Record<string, JsonText>} [fields]
 */

/**
 * @param {unknown} value
 * @returns {value is Record<string, unknown>}
 */
const isRecord = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/**
 * What `JSON.stringify` gives for plain data that is never changed in place. The
 * fields that it shares with the value before keep their text, so an answer
 * encodes its own sound and month, and not ten years of others.
 * @param {unknown} value
 * @param {Partial<JsonText>} [before]
 * @param {string} [label] Put before the text.
 * @returns {JsonText}
 */
export function jsonTextOf(value, before = {}, label = '') {
  const { value: old, fields = Object.create(null) } = before;
  if (value === old || !isRecord(value) || !isRecord(old)) {
    return { value, text: label + JSON.stringify(value) };
  }
  // Hermes appends in place, where `join` and a template would copy.
  let text = label + '{';
  let comma = '';
  for (const name in value) {
    const inner = value[name];
    if (inner !== undefined) {
      let field = fields[name];
      if (field?.value !== inner) {
        field = fields[name] = jsonTextOf(
          inner,
          field ?? { value: old[name] },
          JSON.stringify(name) + ':',
        );
      }
      text += comma;
      text += field.text;
      comma = ',';
    }
  }
  return { value, text: text + '}', fields };
}
