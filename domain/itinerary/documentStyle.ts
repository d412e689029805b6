const LIGHT = {
  screen: '#F6F7F9',
  card: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  second: '#475569',
  action: '#225FE7',
  onAction: '#FFFFFF',
  good: '#047853',
  bad: '#CE0C17',
};
const DARK = {
  screen: '#0A1628',
  card: '#0F1E3A',
  border: '#1A3A5A',
  text: '#FFFFFF',
  second: '#7FA8C8',
  action: '#00C8E8',
  onAction: '#0A1628',
  good: '#00E8A0',
  bad: '#FF4D6A',
};

// Written out for each palette, because mail apps drop CSS variables.
const colours = (palette: typeof LIGHT) => `
body { background: ${palette.screen}; color: ${palette.text} }
section { background: ${palette.card}; border: 1px solid ${palette.border} }
p, th, h2 { color: ${palette.second} }
.times { border-bottom: 1px solid ${palette.border} }
.brand { color: ${palette.action} }
.lead { color: ${palette.text} }
.good { color: ${palette.good} }
.bad { color: ${palette.bad} }
.button { background: ${palette.action}; color: ${palette.onAction} }`;

export const DOCUMENT_STYLE = `
body { margin: 0; font: 15px/1.45 system-ui, -apple-system, Roboto, sans-serif; overflow-wrap: anywhere }
main { max-width: 560px; margin: 0 auto; padding: 24px 16px }
h1 { margin: 4px 0; font-size: 26px; line-height: 1.2; font-weight: 800 }
h2 { margin: 24px 0 8px }
h3 { margin: 6px 0 0; font-size: 17px }
p { margin: 0; font-size: 13px }
section { margin: 8px 0; padding: 14px; border-radius: 12px; break-inside: avoid }
table { width: 100%; margin-top: 8px; border-collapse: collapse; table-layout: fixed }
th, td { padding: 3px 0; text-align: left; vertical-align: baseline }
th { width: 30%; font-size: 13px; font-weight: 400 }
.caps { font-size: 11px; font-weight: 700; letter-spacing: 1px; text-transform: uppercase }
.caps span { float: right }
.lead { margin: 8px 0; font-size: 15px; white-space: pre-line }
.stub { text-align: center }
.stub strong { font: 800 26px ui-monospace, Menlo, monospace }
.qr { width: 180px; background: #FFFFFF; shape-rendering: crispEdges }
.times th { width: 50%; padding: 0 }
.times td { padding: 0 0 10px; font: 700 15px ui-monospace, Menlo, monospace }
.button { display: block; margin: 24px 0 12px; padding: 13px; border-radius: 12px; font-weight: 700; text-align: center; text-decoration: none }
${colours(LIGHT)}
@media screen and (prefers-color-scheme: dark) { ${colours(DARK)} }`;
