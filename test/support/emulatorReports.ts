import { readFile } from 'node:fs/promises';
import { FIRESTORE_EMULATOR_URL } from '../../dev/settings';

export const RULES_PROJECT_ID = 'demo-rules';

async function fetchReport(path) {
  return (await fetch(`${FIRESTORE_EMULATOR_URL}/projects/${path}`)).json();
}

/** Returns the positions of the rule expressions that no rules test has evaluated. */
export async function findUnexercisedRules() {
  const collectUnexercised = ({
    sourcePosition: { line, column },
    values,
    children = [],
  }) =>
    values
      ? children.flatMap(collectUnexercised)
      : [`firestore.rules:${line}:${column}`];
  return (await fetchReport(`${RULES_PROJECT_ID}:ruleCoverage`)).report.flatMap(
    collectUnexercised,
  );
}

function describeIndex(collectionGroup, queryScope, fields) {
  const fieldNames = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldNames.join(', ')}`;
}

/** Returns the indexes that queries in `projectIds` have used and firestore.indexes.json lacks. */
export async function findMissingIndexes(projectIds) {
  const { indexes, fieldOverrides } = JSON.parse(
    await readFile('firestore.indexes.json', 'utf8'),
  );
  const declaredIndexes = [
    ...indexes.map(({ collectionGroup, queryScope, fields }) =>
      describeIndex(collectionGroup, queryScope, fields),
    ),
    ...fieldOverrides.flatMap(
      ({ collectionGroup, fieldPath, indexes: fieldIndexes }) =>
        fieldIndexes.map(index =>
          describeIndex(collectionGroup, index.queryScope, [
            { fieldPath, ...index },
          ]),
        ),
    ),
  ];
  const missingIndexes = new Set();
  for (const projectId of projectIds) {
    const { reports = [] } = await fetchReport(
      `${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
    );
    for (const { index } of reports) {
      const description = describeIndex(
        index.name.split('/').at(-3),
        index.queryScope,
        index.fields,
      );
      if (!declaredIndexes.includes(description)) {
        missingIndexes.add(description);
      }
    }
  }
  return [...missingIndexes];
}
