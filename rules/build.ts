import { writeFileSync } from 'node:fs';
import { generateRules } from './generateRules';

writeFileSync('firestore.rules', generateRules());
