import { html, raw } from 'hono/html';

export type Markup = ReturnType<typeof html>;

const STYLE = `
  :root { color-scheme: light dark; --ground: #f5f4fa; --card: #fff; --line: #dcd9ea; --outline: #85809c;
    --text: #1b1733; --quiet: #5c5775; --brand: #4f35c9; --on-brand: #fff; }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #13111f; --card: #1e1b30; --line: #35304f; --outline: #756f96;
      --text: #f4f2ff; --quiet: #aca6c9; --brand: #ad9cff; --on-brand: #13111f; }
  }
  * { box-sizing: border-box; margin: 0; }
  body { background: var(--ground); color: var(--text); font: 15px/1.4 system-ui, sans-serif; }
  main, form { display: grid; gap: 12px; grid-template-columns: minmax(0, 1fr); }
  main { max-width: 480px; margin: auto; padding: 16px; }
  header { display: flex; justify-content: space-between; align-items: center; }
  h1 { font-size: 18px; color: var(--brand); }
  h2 { font-size: 16px; }
  a { color: var(--brand); }
  section { display: grid; gap: 10px; padding: 14px; background: var(--card);
    border: 1px solid var(--line); border-radius: 12px; overflow-wrap: anywhere; }
  label, small { color: var(--quiet); font-size: 13px; }
  label { display: grid; gap: 4px; }
  input, select, button { width: 100%; min-height: 46px; padding: 0 12px; font: inherit; font-size: 16px;
    color: var(--text); background: var(--card); border: 1px solid var(--outline); border-radius: 10px; }
  button { cursor: pointer; font-size: 14px; font-weight: 600; padding: 0 6px; }
  button:active { opacity: .7; }
  .main { min-height: 52px; font-size: 16px; background: var(--brand); color: var(--on-brand); border: 0; }
  .pair { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
  .amount { font-size: 28px; font-weight: 800; }
  .tag { padding: 2px 8px; border: 1px solid var(--outline); border-radius: 6px; }
`;

/** The frame of every stand-in page. It looks unlike Padaav, as another company's page would. */
export const page = (title: string, content: Markup | Markup[]) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <header>
            <h1>${title}</h1>
            <small class="tag">Test mode</small>
          </header>
          ${content}
        </main>
      </body>
    </html>`;
