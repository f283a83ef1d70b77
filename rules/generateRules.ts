import { readFileSync } from 'node:fs';
import { KIND_DEFINITIONS, RECORD_KINDS, type RecordKind } from '../domain/records';
import type { KindDefinition } from '../domain/records/kindDefinition';
import { buildCondition, formatList, toJsonSchema } from './fieldConditions';

function getFunctionName(kind: RecordKind): string {
  return `isValid${kind[0].toUpperCase()}${kind.slice(1)}`;
}

function formatFunction(signature: string, expression: string): string {
  return `function ${signature} {\n      return ${expression};\n    }`;
}

function buildKindFunctions(): string {
  const kindFunctions = RECORD_KINDS.map(kind =>
    formatFunction(
      `${getFunctionName(kind)}(data)`,
      buildCondition(toJsonSchema(KIND_DEFINITIONS[kind].schema), 'data'),
    ),
  );
  const dispatch = RECORD_KINDS.map(
    kind => `(kind == '${kind}' && ${getFunctionName(kind)}(data))`,
  ).join('\n        || ');
  return [...kindFunctions, formatFunction('isValidData(kind, data)', dispatch)].join('\n\n    ');
}

function formatSharedKinds(access: KindDefinition['caregiverAccess']): string {
  return formatList(RECORD_KINDS.filter(kind => KIND_DEFINITIONS[kind].caregiverAccess === access));
}

/** Fills the template's block-comment placeholders from the record schemas. */
export function generateRules(): string {
  const replacements: Record<string, string> = {
    always: formatSharedKinds('always'),
    shareMeds: formatSharedKinds('shareMeds'),
    shareSymptoms: formatSharedKinds('shareSymptoms'),
    allKinds: formatList(RECORD_KINDS),
    kindFunctions: buildKindFunctions(),
  };
  return readFileSync('rules/template.rules', 'utf8').replace(
    /\/\* (\w+) \*\//g,
    (_match, name: string) => replacements[name],
  );
}
