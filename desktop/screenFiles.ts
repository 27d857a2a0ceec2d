import { readdirSync, readFileSync, statSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import path from 'node:path';
import mime from 'mime';

/** Serves the exported screens from memory, so that a rebuild or an upgrade changes nothing for a running host. */
export function loadScreenFiles(folder: string): RequestListener {
    const files = new Map<string, { body: Buffer; type: string; etag: string }>();
    for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
        const location = path.join(folder, name);
        const stats = statSync(location);
        if (!stats.isFile()) continue;
        files.set(name === 'index.html' ? '/' : encodeURI(`/${name}`), {
            body: readFileSync(location),
            type: mime.getType(name) ?? 'application/octet-stream',
            etag: `W/"${stats.size}-${stats.mtimeMs}"`,
        });
    }
    return ({ url = '', headers }, response) => {
        const file = files.get(url.replace(/\?.*/, ''));
        if (!file) return void response.writeHead(404).end();
        response.setHeader('ETag', file.etag).setHeader('Cache-Control', 'no-cache');
        if (headers['if-none-match'] === file.etag) return void response.writeHead(304).end();
        response.setHeader('Content-Type', file.type).end(file.body);
    };
}
