import { PAGE_MARGIN } from '@/constants/documents';
import { LIGHT_THEME } from '@/constants/theme';

import type { Markup } from './html';

const { colors, hues } = LIGHT_THEME;

const HUE_RULES = Object.entries(hues)
  .map(([hue, { text, tint }]) => `.${hue} { color: ${text}; background: ${tint}; }`)
  .join('\n');

// Widths are relative, because WebKit prints a CSS pixel about 7% larger than Chromium does.
export const STYLE_SHEET: Markup = {
  markup: `<style>
@page { size: A4; margin: ${PAGE_MARGIN}pt; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  font: 13px/1.5 -apple-system, Inter, Roboto, 'Helvetica Neue', Arial, sans-serif;
  color: ${colors.text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
}
h1 { font-size: 28px; line-height: 1.15; font-weight: 800; letter-spacing: -0.02em; }
h2 { margin: 22px 0 8px; font-size: 15px; font-weight: 800; letter-spacing: -0.01em; break-after: avoid; }
img { display: block; width: 100%; object-fit: cover; }
img, tr, footer, .unbroken { break-inside: avoid; }
.muted { color: ${colors.secondaryText}; }
.multiline { white-space: pre-line; }
.eyebrow { font-size: 10.5px; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; }
.accent { color: ${colors.accentText}; }
.split { display: flex; align-items: center; justify-content: space-between; gap: 24px; }
.end { flex: none; max-width: 50%; text-align: right; }
.badges { display: flex; flex-wrap: wrap; align-items: center; gap: 6px 8px; }
.badge { display: inline-block; padding: 2px 9px; border-radius: 7px; font-size: 11.5px; font-weight: 700; white-space: nowrap; }
${HUE_RULES}

header { margin-bottom: 14px; }
.agency { font-size: 20px; line-height: 1.2; font-weight: 800; letter-spacing: -0.02em; color: ${colors.header}; }
.hero { border-radius: 16px; overflow: hidden; color: ${colors.headerText}; background: ${colors.header}; }
.hero .muted { color: ${colors.headerSecondaryText}; }
.hero .badges { margin-top: 10px; }
.hero .badge { background: ${colors.headerControlBorder}; }
.summary { position: relative; flex: 1; padding: 20px 24px; overflow: hidden; }
.summary > * { position: relative; }
.summary::before {
  content: ''; position: absolute; top: -130px; right: -50px; width: 290px; height: 290px;
  border-radius: 50%; background: ${colors.headerCircle};
}
.locality { margin-top: 2px; font-size: 15px; }
.figure { font-size: 26px; line-height: 1.2; font-weight: 800; letter-spacing: -0.02em; }
.contact { margin-top: 22px; padding: 14px 20px; border-radius: 14px; background: ${colors.accentTint}; }
.strong { font-size: 15px; font-weight: 800; }
.disclaimer { margin-top: 10px; font-size: 9.5px; }

.cover { aspect-ratio: 16 / 9; }
.photos { display: flex; gap: 8px; margin-top: 8px; }
.photos img { flex: 1; min-width: 0; border-radius: 12px; }
.strip img { height: 152px; }
.gallery img { max-width: calc(50% - 4px); aspect-ratio: 3 / 2; }
.description { font-size: 13.5px; line-height: 1.6; }

.compact { display: flex; }
.compact img { flex: none; width: 32%; aspect-ratio: 4 / 3; }
.compact .summary { display: flex; flex-direction: column; justify-content: center; }
.compact h1 { margin-top: 6px; }
.stats { display: flex; margin-top: 12px; padding: 14px 0; border: 1px solid ${colors.border}; border-radius: 14px; }
.stats > div { flex: 1; text-align: center; }
.stats > div + div { border-left: 1px solid ${colors.border}; }
.charts { display: flex; gap: 36px; }
.charts > section { flex: 1; }
.bar { display: grid; grid-template-columns: 92px 1fr 24px; align-items: center; margin-top: 4px; }
.bar b { text-align: right; }
.track { height: 9px; border-radius: 5px; overflow: hidden; background: ${hues.slate.tint}; }
.track div { height: 100%; border-radius: 5px; background: currentColor; }
table { width: 100%; border-spacing: 0; }
td { padding: 9px 0; border-top: 1px solid ${colors.border}; vertical-align: baseline; }
td:first-child { width: 132px; color: ${colors.secondaryText}; }
td.end { width: 100px; }
td p + p { margin-top: 2px; }
</style>`,
};
