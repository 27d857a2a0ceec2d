import { runInNewContext } from 'node:vm';
import { expect, test } from 'vitest';
import { guardLoops } from './guardLoops';
import { LOOP_CHECK } from './previewService';

function run(script: string) {
    let turns = 0;
    const check = () => {
        if (++turns > 100) throw new Error('stopped');
    };
    return runInNewContext(guardLoops(script), { [LOOP_CHECK]: check });
}

test.each(['for(;;);', 'while(1){}', 'do{}while(1)', 'const a=[1];for(const b of a)a.push(b)'])('%s ends', (script) => {
    expect(() => run(script)).toThrow('stopped');
});

test.each([
    'let n=0; a: for(let i=0;i<3;i++) for(let j=0;j<3;j++){ if(j) continue a; n++ } n',
    'let n=0; if(n) while(n) n--; else n=7; n',
    'let n=0; do n++\nwhile(n<3)\n n + "for(;;);" + /while(1)/.source',
])('%s gives what it gave', (script) => {
    expect(run(script)).toBe(runInNewContext(script));
});

test('a module is guarded, and what does not parse is left alone', () => {
    expect(guardLoops('import "a"; for(;;);')).toContain(LOOP_CHECK);
    expect(guardLoops('for(;;')).toBe('for(;;');
});
