import {
  buildContextEntry,
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '@venula/domain/testing';
import {
  buildContextEntrySave,
  buildCustomValueSave,
  buildDeletion,
  buildDrawSave,
  buildOverrideSave,
} from '@venula/mobile/data/core/buildMutations';

/**
 * Each save appends a unique marker to one text field. That field is then the record's history,
 * in which a lost, doubled or overwritten edit shows.
 */
export const MARKED_RESOURCES = {
  draw: {
    list: 'draws',
    field: 'reason',
    buildSave: buildDrawSave,
    buildContent: buildDrawContent,
  },
  contextEntry: {
    list: 'contextEntries',
    field: 'text',
    buildSave: buildContextEntrySave,
    buildContent: () => buildContextEntry(),
  },
  customValue: {
    list: 'customValues',
    field: 'name',
    buildSave: buildCustomValueSave,
    buildContent: () => buildCustomLabValue(),
  },
};

function buildDrawContent(snapshot) {
  const customResults = snapshot.customValues.map(({ id }) =>
    buildResult({ labValueId: null, customLabValueId: id }),
  );
  return buildDraw({ results: [buildResult(), ...customResults] });
}

export function listMarkers(resource, record) {
  return record[MARKED_RESOURCES[resource].field].split(' ');
}

function buildOverrideEdit(snapshot, action, marker) {
  const [original = null] = snapshot.overrides;
  if (action === 'delete' && original)
    return buildDeletion({ resource: 'override', record: original });
  return buildOverrideSave(buildRangeOverride({ low: marker, high: null }), original);
}

/** Builds the edit as a screen would, from what the device shows. Without a record, it creates one. */
export function buildRandomEdit(snapshot, { resource, action, recordIndex }, marker) {
  if (resource === 'override') return buildOverrideEdit(snapshot, action, marker);

  const { list, field, buildSave, buildContent } = MARKED_RESOURCES[resource];
  const records = snapshot[list].toSorted(
    (first, second) => parseInt(first[field]) - parseInt(second[field]),
  );
  const original = records[recordIndex % records.length];
  if (action === 'create' || original === undefined) {
    return buildSave({ ...buildContent(snapshot), [field]: `${marker}` }, null);
  }
  if (action === 'delete') return buildDeletion({ resource, record: original });
  return buildSave({ ...original, [field]: `${original[field]} ${marker}` }, original);
}
