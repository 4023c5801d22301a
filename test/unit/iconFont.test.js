import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import codePoints from '../../assets/fonts/icons.json';

test('the icon font holds no icon that the app does not name', () => {
    const source = readdirSync('src', { recursive: true })
        .filter((file) => file.endsWith('.js'))
        .map((file) => readFileSync(path.join('src', file)))
        .join();
    const isUnused = (name) => !new RegExp(`['"]${name}['"]`).test(source);
    expect(Object.keys(codePoints).filter(isUnused)).toEqual([]);
});
