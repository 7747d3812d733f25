import type { FastifyReply } from "fastify";
import type { ReactNode } from "react";
import { renderToStaticMarkup } from "react-dom/server";

const STYLES = `
    body { font: 16px/1.5 system-ui, sans-serif; max-width: 56rem; margin: 2rem auto; padding: 0 1rem; color: #111827 }
    nav a { margin-right: 1rem }
    table { border-collapse: collapse; width: 100% }
    th, td { text-align: left; padding: .5rem; border-bottom: 1px solid #e5e7eb }
    button, input, select { font: inherit; min-height: 2.75rem; padding: 0 1rem; margin: .25rem .5rem .25rem 0 }`;

export function sendPage(reply: FastifyReply, title: string, content: ReactNode): FastifyReply {
    const markup = renderToStaticMarkup(
        <html lang="en">
            <head>
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <link rel="icon" href="data:," />
                <title>{title}</title>
                <style>{STYLES}</style>
            </head>
            <body>
                <h1>{title}</h1>
                {content}
            </body>
        </html>,
    );
    return reply.type("text/html; charset=utf-8").send(`<!doctype html>${markup}`);
}
