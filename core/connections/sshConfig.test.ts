import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSshConfig, withJumps } from './sshConfig';

const routes = (text: string) =>
    readSshConfig(text).hosts.map((host) =>
        withJumps(host)
            .map((hop) => `${hop.username}@${hop.host}:${hop.port}`)
            .join(' > '),
    );

test('the first value wins, and wildcards give defaults', () => {
    const text = `Port 2200
        Host web db1 db
            HostName %h.example.org
        Host db?
            User data
        Host * !web
            IdentityFile %d/.ssh/%r-%n
        Host *
            User deploy
            Port 1`;
    expect(routes(text)).toEqual([
        'deploy@web.example.org:2200',
        'data@db1.example.org:2200',
        'deploy@db.example.org:2200',
    ]);
    expect(readSshConfig(text).hosts.map(({ keyFile }) => keyFile)).toEqual([
        null,
        '~/.ssh/data-db1',
        '~/.ssh/deploy-db',
    ]);
});

test('a file as people save it reads as a clean one', () => {
    const clean = 'Host web\nHostName example.org\nUser a#b\nPort 2222\nIdentityFile "C:\\Users\\a b\\key"';
    const messy =
        '\uFEFF# It\'s mine\r\nhost\t"web" # live\r\n\r\n\tHOSTNAME=example.org  \r\n  Compression\r\n' +
        "  user = a#b\r\n  LocalCommand echo \"\r\n  Port 2222 # moved\r\n  IdentityFile 'C:\\Users\\a b\\key'\r\n";
    expect(readSshConfig(messy)).toEqual(readSshConfig(clean));
    expect(readSshConfig(clean).hosts).toEqual([
        { name: 'web', host: 'example.org', port: 2222, username: 'a#b', keyFile: 'C:\\Users\\a b\\key', jump: null },
    ]);
});

test('in a list of jumps, only the first goes its own way', () => {
    const text = `Host web
            ProxyJump inner,admin@last:2022
        Host inner last
            ProxyJump gate
        Host gate
            ProxyJump none
        Host *
            ProxyCommand nc %h %p
            User u`;
    expect(routes(text)).toEqual([
        'u@gate:22 > u@inner:22 > admin@last:2022 > u@web:22',
        'u@gate:22 > u@inner:22',
        'u@gate:22 > u@last:22',
        'u@gate:22',
    ]);
});

test('what cannot be followed is skipped and named', () => {
    const { hosts, skipped } = readSshConfig(`Include conf.d/*
        Match exec "true"
            User wrong
        Host proxied
            ProxyCommand nc %h %p
        Host behind
            ProxyJump proxied
        Host loop
            ProxyJump loop
        Host odd
            Port ssh
        Host fine
        Match all
            User right`);
    expect(hosts).toMatchObject([{ name: 'fine', username: 'right' }]);
    expect(skipped).toEqual(
        [
            /^Line 1: Include/,
            /^Line 2: .*Match/,
            /^proxied: .*ProxyCommand/,
            /^behind: .*ProxyCommand/,
            /^loop: .*loop/,
            /^odd: .*port/,
        ].map((pattern) => expect.stringMatching(pattern)),
    );
});

test('too many hosts are refused', () => {
    const names = Array.from({ length: 1001 }, (_, index) => `h${index}`);
    expect(() => readSshConfig(`Host ${names.join(' ')}`)).toThrow('more than 1000');
});

test.each(['CORP\\ann', 'CORP\\\\ann', '"CORP\\\\ann"'])('the user %s has one backslash', (user) => {
    expect(readSshConfig(`Host web\nUser ${user}`).hosts).toMatchObject([{ username: 'CORP\\ann' }]);
});

test('gets through patterns and tokens that multiply the work', () => {
    const name = 'a'.repeat(200);
    expect(readSshConfig(`Host ${name}\nHost ${'*a'.repeat(30)}b\nPort 1`).hosts).toMatchObject([{ port: 22 }]);
    expect(readSshConfig(`Host a\nHost *\nProxyJump ${'%h'.repeat(20)}`).skipped).toEqual([
        expect.stringContaining('characters long'),
    ]);
    expect(() => readSshConfig('Host *\n'.repeat(3000))).toThrow('Host lines');
});

test('a Host pattern fits the names that its expression does', () => {
    const spelt = (letters) => fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 7 });
    const property = fc.property(spelt('**?ab.'), spelt('aab.'), (pattern, name) => {
        const expression = pattern.replaceAll('.', '\\.').replaceAll('?', '.').replaceAll('*', '.*');
        const [{ port }] = readSshConfig(`Host ${name}\nHost ${pattern}\nPort 1`).hosts;
        expect(port).toBe(new RegExp(`^${expression}$`).test(name) ? 1 : 22);
    });
    fc.assert(property, { seed: 1, numRuns: 400 });
});
