/**
 * An outline to fill or a line to stroke, and the note that it belongs to, if any.
 * @typedef {{d: string, strokeWidth: number, event?: number, note?: number}} Ink
 */

/**
 * The style that marks what is drawn as an event's, or as one note's of it.
 * Colours are chosen later, so that a change of colour needs no new drawing.
 * @param {number} event
 * @param {number} [note]
 */
export function styleOf(event, note) {
  const tag = note === undefined ? `@${event}` : `@${event} ${note}`;
  return { fillStyle: tag, strokeStyle: tag };
}

/** @param {number} length A tenth of a unit is far less than a pixel. */
const rounded = length => Math.round(length * 10) / 10;

/** @type {(x: number, y: number) => string} */
const at = (x, y) => `${rounded(x)} ${rounded(y)} `;

/** What VexFlow draws with. It keeps SVG paths, one for each style and width. */
export class Pen {
  /** @type {Map<string, Ink>} */
  inks = new Map();
  style = { fill: '', stroke: '', width: 1 };
  /** @type {Pen['style'][]} */
  saved = [];
  path = '';

  /**
   * @param {string} style
   * @param {number} strokeWidth
   * @param {string} path
   */
  keep(style, strokeWidth, path) {
    const owner = style.startsWith('@') ? style.slice(1) : '';
    const key = `${owner}/${strokeWidth}`;
    const ink = this.inks.get(key);
    if (ink) {
      ink.d += path;
    } else {
      const [event, note] = owner ? owner.split(' ').map(Number) : [];
      this.inks.set(key, { d: path, strokeWidth, event, note });
    }
  }

  save() {
    this.saved.push({ ...this.style });
  }

  restore() {
    this.style = this.saved.pop() ?? this.style;
  }

  /** @param {string} style */
  setFillStyle(style) {
    this.style.fill = style;
  }

  /** @param {string} style */
  setStrokeStyle(style) {
    this.style.stroke = style;
  }

  /** @param {number} width */
  setLineWidth(width) {
    this.style.width = width;
  }

  beginPath() {
    this.path = '';
  }

  /** @type {(x: number, y: number) => void} */
  moveTo(x, y) {
    this.path += `M${at(x, y)}`;
  }

  /** @type {(x: number, y: number) => void} */
  lineTo(x, y) {
    this.path += `L${at(x, y)}`;
  }

  /** @type {(x1: number, y1: number, x: number, y: number) => void} */
  quadraticCurveTo(x1, y1, x, y) {
    this.path += `Q${at(x1, y1)}${at(x, y)}`;
  }

  /** @type {(x1: number, y1: number, x2: number, y2: number, x: number, y: number) => void} */
  bezierCurveTo(x1, y1, x2, y2, x, y) {
    this.path += `C${at(x1, y1)}${at(x2, y2)}${at(x, y)}`;
  }

  /**
   * Its only arcs are dots.
   * @type {(x: number, y: number, radius: number) => void}
   */
  arc(x, y, radius) {
    const half = `A${at(radius, radius)}0 1 0 `;
    const [left, right] = [at(x - radius, y), at(x + radius, y)];
    this.path += `M${left}${half}${right}${half}${left}`;
  }

  closePath() {
    this.path += 'Z';
  }

  fill() {
    this.keep(this.style.fill, 0, this.path);
  }

  stroke() {
    this.keep(this.style.stroke, this.style.width, this.path);
  }

  /** @type {(x: number, y: number, width: number, height: number) => void} */
  fillRect(x, y, width, height) {
    const [right, bottom] = [x + width, y + height];
    this.keep(
      this.style.fill,
      0,
      `M${at(x, y)}L${at(right, y)}L${at(right, bottom)}L${at(x, bottom)}Z`,
    );
  }

  setFont() {}

  openGroup() {}

  closeGroup() {}
}
