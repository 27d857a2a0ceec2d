import { expect, it } from 'vitest';
import { languageOf } from './languages';

it.each([
    ['/srv/INDEX.HTML', '', 'html'],
    ['/src/app.test.tsx', '', 'typescript'],
    ['/app/Dockerfile', '', 'dockerfile'],
    ['/app/Dockerfile.dev', '', 'dockerfile'],
    ['/app/dockerfile.md', '', 'markdown'],
    ['/home/a/.bashrc', '', 'shell'],
    ['/app/.env.local', '', 'shell'],
    ['/app/Gemfile', '', 'ruby'],
    ['/app/nginx.conf', '', 'nginx'],
    ['/etc/nginx/conf.d/site.conf', '', 'nginx'],
    ['/etc/nginx/sites-available/example.com', '', 'nginx'],
    ['/etc/nginx/sites-available/example.pl', '', 'nginx'],
    ['/usr/share/nginx/html/index.html', '', 'html'],
    ['/etc/sysctl.conf', '', 'ini'],
    ['/bin/deploy', '#!/usr/bin/env bash', 'shell'],
    ['/bin/serve', '#!/usr/bin/env -S python3.12 -u', 'python'],
    ['/bin/serve', '#!/home/ash/bin/node', 'javascript'],
    ['/cgi-bin/form.cgi', '#!/usr/bin/python3', 'python'],
    ['/notes.txt', '#!/bin/sh', 'plain'],
    ['/a.py/README', 'sh', 'plain'],
    ['/constructor', '', 'plain'],
])('%s starting with %j is %s', (path, firstLine, language) => {
    expect(languageOf(path, firstLine)).toBe(language);
});
