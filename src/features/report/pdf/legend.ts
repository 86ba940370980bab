import { type Markup, markup } from './markup';

/** `symbol` is SVG content centered on the origin. */
export function renderLegendItem(label: string, symbol: Markup): Markup {
  return markup`<small class="legend">
    <svg width="12" height="10" viewBox="-6 -5 12 10">${symbol}</svg>${label}
  </small>`;
}

export function renderSwatch(className: string): Markup {
  return markup`<rect class="${className}" x="-4.5" y="-4.5" width="9" height="9" rx="2"/>`;
}

export function renderLineSwatch(className: string): Markup {
  return markup`<path class="${className}" d="M-4.5 0h9"/>`;
}
