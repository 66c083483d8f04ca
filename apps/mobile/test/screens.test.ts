// Loading React Native and the app takes seconds, so every suite in ./screens shares one load.
// To run one: npx jest test/screens -t '^wizard'
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import './support';

for (const file of readdirSync(join(__dirname, 'screens'))) {
  describe(parse(file).name, () => void jest.requireActual(`./screens/${file}`));
}
