/** @jsxRuntime automatic */
import { renderToStaticMarkup } from 'react-dom/server';

export interface Picture {
  /** Pictures of one screen in one state share a heading. */
  heading: string;
  caption: string;
  file: string;
  overflow: string[];
}

const css = `
  body { margin: 24px; font: 14px system-ui, sans-serif }
  div { display: flex; gap: 12px; overflow-x: auto }
  figure { margin: 0; width: min-content }
  img { height: 480px; min-width: 180px; border: 1px solid silver }
  mark { display: block; margin-top: 4px }`;

/** One page that shows every picture. */
export function contactSheet(pictures: Picture[]): string {
  const headings = [...new Set(pictures.map(({ heading }) => heading))].sort();
  return `<!doctype html>${renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <title>Mendshift screens</title>
        <style>{css}</style>
      </head>
      <body>
        {headings.map((heading) => (
          <section key={heading}>
            <h2>{heading}</h2>
            <div>
              {pictures
                .filter((picture) => picture.heading === heading)
                .map(({ file, caption, overflow }) => (
                  <figure key={file}>
                    <a href={file}>
                      <img
                        src={file}
                        alt={`${heading}, ${caption}`}
                        loading="lazy"
                      />
                    </a>
                    <figcaption>
                      {caption}
                      {overflow.map((text, index) => (
                        <mark key={index}>{text}</mark>
                      ))}
                    </figcaption>
                  </figure>
                ))}
            </div>
          </section>
        ))}
      </body>
    </html>,
  )}`;
}
